import Svg, {Path} from 'react-native-svg';
import Text from '../../../components/Text';
import {NEUTRAL_TONE, toMarkedSyllable} from '../../../domain/pinyin';
import {useColors} from '../../../theme';

// Pitch over time. The neutral tone is a dot.
const CONTOUR_PATHS = {
  1: 'M4 10H56',
  2: 'M6 36L54 8',
  3: 'M5 16Q28 60 55 8',
  4: 'M6 7L54 37',
  [NEUTRAL_TONE]: 'M44 24h.1',
};

/** The contour of `tone` and the syllable `letters` in it, for a row. `size` is the font size. */
const ToneLabel = ({letters, tone, size}) => (
  <>
    <Svg aria-hidden width={size * 2.2} height={size * 1.6} viewBox="0 0 60 44">
      <Path
        d={CONTOUR_PATHS[tone]}
        fill="none"
        stroke={useColors()[`tone${tone}`]}
        strokeLinecap="round"
        strokeWidth={tone === NEUTRAL_TONE ? 13 : 6.5}
      />
    </Svg>
    <Text
      variant="readingBold"
      size={letters.length > 4 ? size * 0.85 : size}
      color={`tone${tone}`}
      allowFontScaling={false}>
      {toMarkedSyllable(`${letters}${tone}`)}
    </Text>
  </>
);

export default ToneLabel;
