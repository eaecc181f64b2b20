import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import {
  advanceStroke,
  applyDrawnStroke,
  INITIAL_TRACING,
  restartTracing,
  shouldShowHint,
} from '../../domain/tracing';
import {playAnswerHaptic} from '../../services/haptics';
import CharacterBox from './CharacterBox';
import CharacterPrompt from './CharacterPrompt';
import DrawingSurface from './DrawingSurface';
import FilledStrokes from './FilledStrokes';
import strings from './strings';
import StrokeOrderAnimation from './StrokeOrderAnimation';
import StrokeProgress from './StrokeProgress';
import TracedStrokes from './TracedStrokes';
import TracingStatus from './TracingStatus';

const ToolButton = props => (
  <Button isStacked variant="outlined" style={styles.toolButton} {...props} />
);

/** One character, stroke by stroke. Calls `onComplete(errorCount)` after the last stroke. */
const TracingStep = ({
  header,
  character,
  skippedChars,
  isFromMemory,
  hasSaveFailed,
  onToggleOutline,
  onComplete,
}) => {
  const {strokes} = character;
  const [tracing, setTracing] = useState(INITIAL_TRACING);
  const [isShowingOrder, setIsShowingOrder] = useState(false);
  const isComplete = tracing.strokeIndex === strokes.length;

  const updateTracing = nextTracing => {
    setTracing(nextTracing);
    setIsShowingOrder(false);
    if (nextTracing.strokeIndex === strokes.length) {
      onComplete(nextTracing.errorCount);
    }
  };
  const submitStroke = points => {
    const nextTracing = applyDrawnStroke(tracing, {
      points,
      strokes,
      isFromMemory,
    });
    playAnswerHaptic(!nextTracing.rejectedStroke);
    updateTracing(nextTracing);
  };
  const toggleOrder = () => {
    setTracing({...tracing, rejectedStroke: null});
    setIsShowingOrder(!isShowingOrder);
  };

  const footer = hasSaveFailed ? (
    <Button
      icon="refresh"
      label={strings.saveAgain}
      onPress={() => onComplete(tracing.errorCount)}
    />
  ) : (
    <View style={styles.toolbar}>
      <ToolButton
        icon={isShowingOrder ? 'stop-circle-outline' : 'play-circle-outline'}
        label={isShowingOrder ? strings.stop : strings.showOrder}
        onPress={toggleOrder}
      />
      <ToolButton
        icon={isFromMemory ? 'eye-outline' : 'eye-off-outline'}
        label={isFromMemory ? strings.showOutline : strings.hideOutline}
        onPress={onToggleOutline}
      />
      {shouldShowHint(tracing) ? (
        <ToolButton
          icon="skip-next-outline"
          label={strings.skipStroke}
          onPress={() => updateTracing(advanceStroke(tracing))}
        />
      ) : (
        <ToolButton
          icon="restore"
          label={strings.restart}
          onPress={() => updateTracing(restartTracing(tracing))}
        />
      )}
    </View>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {skippedChars.length > 0 && (
        <Banner message={strings.formatSkippedChars(skippedChars)} />
      )}
      <CharacterPrompt character={character} isCharHidden={isFromMemory} />
      <CharacterBox>
        {size => (
          <>
            {!isFromMemory && (
              <FilledStrokes
                testID="outline-stroke"
                strokes={strokes}
                color="outline"
              />
            )}
            {isShowingOrder ? (
              <StrokeOrderAnimation
                strokes={strokes}
                onFinish={() => setIsShowingOrder(false)}
              />
            ) : (
              <TracedStrokes strokes={strokes} tracing={tracing} />
            )}
            <DrawingSurface
              size={size}
              isEnabled={!isComplete && !isShowingOrder}
              onStroke={submitStroke}
            />
          </>
        )}
      </CharacterBox>
      <StrokeProgress
        strokeCount={strokes.length}
        strokeIndex={tracing.strokeIndex}
      />
      <TracingStatus
        tracing={tracing}
        isComplete={isComplete}
        isShowingOrder={isShowingOrder}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', gap: 8},
  toolButton: {flex: 1, paddingVertical: 8},
});

export default TracingStep;
