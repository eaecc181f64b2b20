import {useId} from 'react';
import Animated, {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedProps,
} from 'react-native-reanimated';
import {ClipPath, Defs, G, Path} from 'react-native-svg';
import {getPathLength} from '../../domain/strokeGeometry';
import {useColors} from '../../theme';
import {formatPolyline} from './coordinates';

// Wide enough to cover a stroke's outline from its median.
const MEDIAN_WIDTH = 170;
// The share of a stroke's duration in which it is drawn. The remainder is a pause.
const DRAWING_SHARE = 0.75;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The movement is the content, so it also plays when the system reduces motion. */
export const createStrokeTiming = duration => ({
  duration,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
});

/** Fills `stroke` from start to end as the shared value `progress` goes from `index` to `index + 1`. */
const AnimatedStroke = ({stroke, progress, index = 0}) => {
  const colors = useColors();
  const clipId = useId();
  const length = getPathLength(stroke.median);
  const animatedProps = useAnimatedProps(() => {
    const fraction = clamp((progress.get() - index) / DRAWING_SHARE, 0, 1);
    return {
      strokeDashoffset: length * (1 - fraction),
      strokeOpacity: fraction > 0 ? 1 : 0,
    };
  });
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={stroke.outline} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath
          animatedProps={animatedProps}
          d={formatPolyline(stroke.median)}
          fill="none"
          stroke={colors.brand}
          strokeWidth={MEDIAN_WIDTH}
          strokeDasharray={[length, length]}
        />
      </G>
    </>
  );
};

export default AnimatedStroke;
