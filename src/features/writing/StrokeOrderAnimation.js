import {useEffect, useEffectEvent} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import AnimatedStroke, {createStrokeTiming} from './AnimatedStroke';
import CharacterLayer from './CharacterLayer';

const STROKE_DURATION_MS = 750;
const FINISH_DELAY_MS = 500;

/** Draws `strokes` in order once, then calls `onFinish`. */
const StrokeOrderAnimation = ({strokes, onFinish}) => {
  const progress = useSharedValue(0);
  const handleFinish = useEffectEvent(onFinish);
  useEffect(() => {
    const durationMs = strokes.length * STROKE_DURATION_MS;
    progress.set(withTiming(strokes.length, createStrokeTiming(durationMs)));
    const timer = setTimeout(
      () => handleFinish(),
      durationMs + FINISH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [progress, strokes]);
  return (
    <CharacterLayer>
      {strokes.map((stroke, index) => (
        <AnimatedStroke
          key={index}
          stroke={stroke}
          progress={progress}
          index={index}
        />
      ))}
    </CharacterLayer>
  );
};

export default StrokeOrderAnimation;
