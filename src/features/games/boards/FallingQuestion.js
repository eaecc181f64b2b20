import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import {getFallDurationMs} from '../../../domain/games/falling';
import {getCurrentQuestion} from '../../../domain/games/questions';
import {RADIUS, useColors} from '../../../theme';
import FallingLane from './FallingLane';
import {getTileStatus} from './Tile';
import {CELL_GAP} from './TileGrid';
import {useFallProgress} from './useFallProgress';

const BOUNDARY_HEIGHT = 8;
const LANE_COLORS = ['cyan', 'yellow', 'brand'];

/** The lanes of one question. With reduced motion the tiles stand still and the boundary shrinks. */
const FallingQuestion = ({session: {state, dispatch, isPaused}, cellSize}) => {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const {item, tiles} = getCurrentQuestion(state);
  const progress = useFallProgress({
    durationMs: getFallDurationMs(state.score),
    isRunning: !isPaused && !state.feedback,
    onTimeout: () => dispatch({type: 'timeout'}),
  });
  const boundaryStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: isMotionReduced ? 1 - progress.get() : 1}],
  }));
  const laneHeight = cellSize.height - CELL_GAP - BOUNDARY_HEIGHT;
  return (
    <>
      {tiles.map((tile, laneIndex) => (
        <FallingLane
          key={tile.item.id}
          tile={tile}
          status={getTileStatus(state, tile, tile.item === item)}
          color={state.feedback ? undefined : LANE_COLORS[laneIndex]}
          size={{width: cellSize.width, height: laneHeight}}
          progress={progress}
          onPress={() => dispatch({type: 'select', tile})}
        />
      ))}
      <Animated.View
        style={[
          styles.boundary,
          {backgroundColor: colors.coral},
          boundaryStyle,
        ]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  boundary: {borderRadius: RADIUS.pill, height: BOUNDARY_HEIGHT, width: '100%'},
});

export default FallingQuestion;
