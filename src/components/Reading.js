import {getTone, joinSyllables, splitSyllables} from '../domain/pinyin';
import {ERHUA_SUFFIX} from '../domain/pinyinSyllables';
import Text from './Text';

// Longer readings are spaced, so that they wrap between syllables.
const MAX_JOINED_SYLLABLE_COUNT = 3;

/** Returns the syllable at `index`, with the apostrophe that joining puts before it. */
const getJoinedSyllable = (syllables, index) =>
  joinSyllables(syllables.slice(0, index + 1)).slice(
    joinSyllables(syllables.slice(0, index)).length,
  );

/** Pinyin coloured by tone, or IPA between slashes. */
const Reading = ({lang, reading, size = 16, ...props}) => {
  if (!reading) {
    return null;
  }
  if (lang === 'en') {
    return (
      <Text variant="reading" size={size} color="muted" {...props}>
        {`/${reading}/`}
      </Text>
    );
  }
  const syllables = splitSyllables(reading);
  return (
    <Text variant="readingBold" size={size} {...props}>
      {syllables?.map((syllable, index) => (
        <Text
          key={index}
          variant="readingBold"
          size={size}
          color={`tone${getTone(syllable)}`}>
          {index > 0 &&
          syllables.length > MAX_JOINED_SYLLABLE_COUNT &&
          syllable !== ERHUA_SUFFIX
            ? ` ${syllable}`
            : getJoinedSyllable(syllables, index)}
        </Text>
      )) ?? reading}
    </Text>
  );
};

export default Reading;
