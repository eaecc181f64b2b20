import {useTheme} from 'react-native-paper';

export {FONTS, MAX_FONT_SCALE, TEXT_VARIANTS} from './fonts';
export {
  CONTROL_HEIGHT,
  createBrandCorners,
  GAP,
  MIN_TARGET_SIZE,
  PAGE_MARGIN,
  RADIUS,
} from './layout';

/** Returns the colour tokens of the active theme. */
export const useColors = () => useTheme().colors;
