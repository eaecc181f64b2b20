import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONTS = {
  regular: 'Nunito-SemiBold',
  bold: 'Nunito-ExtraBold',
  // Nunito lacks some pinyin and IPA glyphs.
  reading: 'NotoSans-Regular',
  readingBold: 'NotoSans-Bold',
  // The system font of many phones draws the Japanese forms of Han characters.
  han: 'NotoSansSC-Medium',
};

export const FONT_SOURCES = {
  [FONTS.regular]: require('../../assets/generated/Nunito_600SemiBold.ttf'),
  [FONTS.bold]: require('../../assets/generated/Nunito_800ExtraBold.ttf'),
  [FONTS.reading]: require('../../assets/generated/NotoSans_400Regular.ttf'),
  [FONTS.readingBold]: require('../../assets/generated/NotoSans_700Bold.ttf'),
  [FONTS.han]: require('../../assets/generated/NotoSansSC_500Medium.ttf'),
  ...MaterialCommunityIcons.font,
};

export const MAX_FONT_SCALE = 1.6;

/** `color` is the name of a colour token. */
export const TEXT_VARIANTS = {
  title: {fontFamily: FONTS.bold, size: 26, color: 'heading'},
  heading: {fontFamily: FONTS.bold, size: 18, color: 'heading'},
  label: {fontFamily: FONTS.bold, size: 16, color: 'heading'},
  body: {fontFamily: FONTS.regular, size: 16, color: 'text'},
  caption: {fontFamily: FONTS.regular, size: 13, color: 'muted'},
  captionBold: {fontFamily: FONTS.bold, size: 13, color: 'text'},
  reading: {fontFamily: FONTS.reading, size: 16, color: 'text'},
  readingBold: {fontFamily: FONTS.readingBold, size: 16, color: 'text'},
};
