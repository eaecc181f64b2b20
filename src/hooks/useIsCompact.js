import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on short phones, where illustrations shrink to keep the content in view. */
export const useIsCompact = () =>
  useWindowDimensions().height < MIN_REGULAR_HEIGHT;
