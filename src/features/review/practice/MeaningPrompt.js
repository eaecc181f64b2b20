import Text from '../../../components/Text';

const MAX_LARGE_MEANING_LENGTH = 24;
const HAN_PATTERN = /\p{Script=Han}/gu;

/** The meaning of `item` as a question. A usage note can quote the headword, so Han is masked. */
const MeaningPrompt = ({item, isSmall = false}) => (
  <Text
    variant="title"
    size={isSmall || item.meaningMn.length > MAX_LARGE_MEANING_LENGTH ? 20 : 28}
    align="center"
    numberOfLines={8}>
    {item.meaningMn.replace(HAN_PATTERN, character =>
      item.headword.includes(character) ? '~' : character,
    )}
  </Text>
);

export default MeaningPrompt;
