import {ScrollView, StyleSheet, View} from 'react-native';
import AudioButton from '../../components/AudioButton';
import ExampleCard from '../../components/ExampleCard';
import Headword from '../../components/Headword';
import Reading from '../../components/Reading';
import Text from '../../components/Text';
import {PART_OF_SPEECH_LABELS} from '../../domain/partsOfSpeech';
import {useIsCompact} from '../../hooks/useIsCompact';
import {GAP} from '../../theme';
import ExplainButton from './explanation/ExplainButton';

const MAX_LARGE_MEANING_LENGTH = 20;

const Sense = ({item, sense, size}) => (
  <View style={styles.centered}>
    <Text variant="title" size={size} align="center">
      {sense.meaningMn}
    </Text>
    <View style={styles.row}>
      {sense.partOfSpeech && (
        <Text size={15} color="muted">
          {PART_OF_SPEECH_LABELS[sense.partOfSpeech]}
        </Text>
      )}
      {sense.ipa !== item.reading && (
        <Reading lang={item.lang} reading={sense.ipa} size={15} />
      )}
    </View>
  </View>
);

const CardBack = ({item, contentWidth}) => {
  const isCompact = useIsCompact();
  const senses = item.ownMeaningMn
    ? [{meaningMn: item.ownMeaningMn}]
    : item.senses;
  const isDense = isCompact || senses.length > 1;
  const meaningSize =
    isDense || item.meaningMn.length > MAX_LARGE_MEANING_LENGTH ? 21 : 28;
  return (
    <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
      <View style={[styles.answer, !isDense && styles.spaciousAnswer]}>
        <View style={styles.centered}>
          <Headword
            item={item}
            maxWidth={contentWidth}
            maxSize={isDense ? 56 : 84}
          />
          <View style={styles.row}>
            <Reading
              lang={item.lang}
              reading={item.reading}
              size={isCompact ? 19 : 23}
              align="center"
              style={styles.reading}
            />
            <AudioButton playAudio={audio => audio.playWord(item)} />
          </View>
        </View>
        {senses.map((sense, index) => (
          <Sense key={index} item={item} sense={sense} size={meaningSize} />
        ))}
      </View>
      {item.examples.map((example, index) => (
        <ExampleCard key={index} item={item} example={example} />
      ))}
      <ExplainButton item={item} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 8, paddingBottom: 16, paddingHorizontal: 16},
  answer: {flexGrow: 1, gap: 8, justifyContent: 'center', paddingBottom: 4},
  spaciousAnswer: {gap: 24},
  centered: {alignItems: 'center'},
  row: {alignItems: 'center', flexDirection: 'row', gap: GAP, maxWidth: '100%'},
  reading: {flexShrink: 1},
});

export default CardBack;
