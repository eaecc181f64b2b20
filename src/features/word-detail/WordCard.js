import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Divider} from 'react-native-paper';
import AudioButton from '../../components/AudioButton';
import Card from '../../components/Card';
import ExampleCard from '../../components/ExampleCard';
import Headword from '../../components/Headword';
import LevelTag from '../../components/LevelTag';
import Reading from '../../components/Reading';
import Text from '../../components/Text';
import CardStateTag from '../../components/words/CardStateTag';
import {PART_OF_SPEECH_LABELS} from '../../domain/partsOfSpeech';
import {useIsCompact} from '../../hooks/useIsCompact';
import {createBrandCorners, GAP, PAGE_MARGIN, RADIUS} from '../../theme';
import strings from './strings';

const CARD_PADDING = 16;

const Sense = ({item, meaningMn, caption, ipa, examples = []}) => (
  <>
    <Divider bold />
    <View>
      <Text variant="heading" size={20}>
        {meaningMn}
      </Text>
      <View style={styles.row}>
        {caption && (
          <Text size={14} color="muted">
            {caption}
          </Text>
        )}
        {ipa !== item.reading && (
          <Reading lang={item.lang} reading={ipa} size={14} />
        )}
      </View>
    </View>
    {examples.map((example, index) => (
      <ExampleCard key={index} item={item} example={example} />
    ))}
  </>
);

const WordCard = ({item}) => {
  const {width} = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View style={styles.tags}>
        <LevelTag item={item} />
        <CardStateTag state={item.card.state} />
      </View>
      <View style={styles.centered}>
        <Headword
          selectable
          item={item}
          maxWidth={width - 2 * (PAGE_MARGIN + CARD_PADDING)}
          maxSize={useIsCompact() ? 56 : 72}
        />
        <View style={styles.row}>
          <Reading
            lang={item.lang}
            reading={item.reading}
            size={22}
            align="center"
            style={styles.reading}
          />
          <AudioButton playAudio={audio => audio.playWord(item)} />
        </View>
        {item.traditional && item.traditional !== item.headword && (
          <Text size={15} color="muted" align="center">
            {strings.formatTraditional(item.traditional)}
          </Text>
        )}
        {item.variantForms?.length > 0 && (
          <Text size={15} color="muted" align="center">
            {strings.formatVariantForms(item.variantForms)}
          </Text>
        )}
      </View>
      {item.ownMeaningMn && (
        <Sense
          item={item}
          meaningMn={item.ownMeaningMn}
          caption={strings.ownMeaning}
        />
      )}
      {item.senses.map((sense, index) => (
        <Sense
          key={index}
          item={item}
          meaningMn={sense.meaningMn}
          caption={PART_OF_SPEECH_LABELS[sense.partOfSpeech]}
          ipa={sense.ipa}
          examples={item.isOwnWord ? item.examples : [sense.example]}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {...createBrandCorners(RADIUS.hero), gap: GAP, padding: CARD_PADDING},
  tags: {flexDirection: 'row', gap: 4},
  centered: {alignItems: 'center', gap: 2},
  row: {alignItems: 'center', flexDirection: 'row', gap: GAP, maxWidth: '100%'},
  reading: {flexShrink: 1},
});

export default WordCard;
