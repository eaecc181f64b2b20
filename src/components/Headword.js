import Text from './Text';

// Upper bounds of a glyph's width, as a share of the font size.
const GLYPH_WIDTH_RATIOS = {zh: 1.02, en: 0.64};
const ENGLISH_SIZE_RATIO = 0.6;
const MAX_HAN_PER_LINE = 6;

const countLongestLine = ({lang, headword}) => {
  if (lang === 'en') {
    return Math.max(...headword.split(/[ -]/).map(word => word.length));
  }
  return headword.length > MAX_HAN_PER_LINE
    ? Math.ceil(headword.length / 2)
    : headword.length;
};

/** A large headword, shrunk so that no word breaks within `maxWidth`. */
const Headword = ({
  item,
  maxWidth,
  maxSize = 84,
  align = 'center',
  ...props
}) => {
  const fittedSize =
    maxWidth / (countLongestLine(item) * GLYPH_WIDTH_RATIOS[item.lang]);
  const sizeLimit = item.lang === 'zh' ? maxSize : maxSize * ENGLISH_SIZE_RATIO;
  return (
    <Text
      variant="title"
      size={Math.floor(Math.min(sizeLimit, fittedSize))}
      align={align}
      allowFontScaling={false}
      accessibilityLanguage={item.lang}
      {...props}>
      {item.headword}
    </Text>
  );
};

export default Headword;
