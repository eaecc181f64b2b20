import {StyleSheet, View} from 'react-native';
import Reading from '../../components/Reading';
import Text from '../../components/Text';
import {useIsCompact} from '../../hooks/useIsCompact';
import {CONTROL_HEIGHT, GAP} from '../../theme';
import SyllableButton from './SyllableButton';

const HIDDEN_CHAR = '＿';

const formatContext = ({char, word: {headword, meaningMn}}, isCharHidden) => {
  if (headword === char) {
    return meaningMn;
  }
  const text = isCharHidden ? headword.replaceAll(char, HIDDEN_CHAR) : headword;
  return `${text} · ${meaningMn}`;
};

/** The character's reading, and the word that it comes from. */
const CharacterPrompt = ({character, isCharHidden, isAudioDisabled}) => {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Reading
          lang="zh"
          reading={character.syllable}
          size={isCompact ? 24 : 32}
        />
        <Text numberOfLines={isCompact ? 1 : 2}>
          {formatContext(character, isCharHidden)}
        </Text>
      </View>
      <SyllableButton
        character={character}
        size={CONTROL_HEIGHT}
        disabled={isAudioDisabled}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: GAP},
  labels: {flex: 1},
});

export default CharacterPrompt;
