import {useEffect} from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Circle, Path} from 'react-native-svg';
import {useColors} from '../../theme';
import AnimatedStroke, {createStrokeTiming} from './AnimatedStroke';
import CharacterLayer from './CharacterLayer';

const CYCLE_DURATION_MS = 1400;

/** Outlines `stroke`, marks its start and repeatedly fills it in its direction. */
const StrokeHint = ({stroke}) => {
  const colors = useColors();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withRepeat(
        withTiming(1, createStrokeTiming(CYCLE_DURATION_MS)),
        -1,
        false,
        undefined,
        ReduceMotion.Never,
      ),
    );
  }, [progress]);
  const [startX, startY] = stroke.median[0];
  return (
    <CharacterLayer>
      <Path
        testID="stroke-hint"
        d={stroke.outline}
        fill={colors.surfaceVariant}
        stroke={colors.brand}
        strokeWidth={8}
      />
      <AnimatedStroke stroke={stroke} progress={progress} />
      <Circle
        cx={startX}
        cy={startY}
        r={30}
        fill={colors.heading}
        stroke={colors.surface}
        strokeWidth={10}
      />
    </CharacterLayer>
  );
};

export default StrokeHint;
