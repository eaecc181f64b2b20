import {Asset} from 'expo-asset';
import {FONT_SOURCES, FONTS} from '../../src/theme/fonts';

const HAN_RANGE = 'U+3000-303F, U+3400-9FFF, U+FF00-FFEF';

/** Stands in for a phone's system font, which draws the Han characters in a text input. */
export const addHanFallbackFont = () => {
  const source = `url("${Asset.fromModule(FONT_SOURCES[FONTS.han]).uri}")`;
  for (const family of [FONTS.regular, FONTS.reading]) {
    const fontFace = new FontFace(family, source, {unicodeRange: HAN_RANGE});
    document.fonts.add(fontFace);
    // A load at first use would fail offline.
    fontFace.load().catch(console.warn);
  }
};
