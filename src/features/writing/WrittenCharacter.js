import {StyleSheet, View} from 'react-native';
import Tag from '../../components/Tag';
import CharacterBox from './CharacterBox';
import CharacterPrompt from './CharacterPrompt';
import FilledStrokes from './FilledStrokes';
import strings from './strings';

/** A completed character in the position where it was traced, with the XP that it earned. */
const WrittenCharacter = ({result: {character, xp}, isAudioDisabled}) => (
  <>
    <CharacterPrompt character={character} isAudioDisabled={isAudioDisabled} />
    <CharacterBox>
      {() => (
        <>
          <FilledStrokes strokes={character.strokes} color="green" />
          {xp > 0 && (
            <View style={styles.tag}>
              <Tag
                label={strings.formatXp(xp)}
                background="yellow"
                color="onAccent"
              />
            </View>
          )}
        </>
      )}
    </CharacterBox>
  </>
);

const styles = StyleSheet.create({
  tag: {position: 'absolute', bottom: 8, left: 8},
});

export default WrittenCharacter;
