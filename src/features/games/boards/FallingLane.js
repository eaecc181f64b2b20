import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import {RADIUS, useColors} from '../../../theme';
import Tile from './Tile';
import TileLabel from './TileLabel';

const TILE_HEIGHT = 94;
const LABEL_HEIGHT = 84;
// As a share of the fall distance.
const MAX_START_OFFSET = 0.18;

/**
 * One falling tile, filled with the accent `color` if that is set. The stationary lane takes the
 * touch, because Android can drop a press on a view that the UI thread is moving.
 */
const FallingLane = ({tile, status, color, size, progress, onPress}) => {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const distance = size.height - TILE_HEIGHT;
  const startY = tile.startOffset * MAX_START_OFFSET * distance;
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: isMotionReduced
          ? distance / 2
          : startY + (distance - startY) * progress.get(),
      },
    ],
  }));
  return (
    <Pressable
      role="button"
      aria-label={tile.text}
      onPress={onPress}
      style={({pressed}) => [
        styles.lane,
        size,
        {backgroundColor: pressed ? colors.outline : colors.surfaceVariant},
      ]}>
      <Animated.View style={[styles.tileContainer, fallStyle]}>
        <Tile
          status={status}
          style={styles.tile}
          contentStyle={
            color && {
              backgroundColor: colors[color],
              borderColor: colors[color],
            }
          }>
          <TileLabel
            tile={tile}
            width={size.width}
            height={LABEL_HEIGHT}
            color={color && 'onAccent'}
          />
        </Tile>
      </Animated.View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  lane: {borderRadius: RADIUS.button},
  tileContainer: {pointerEvents: 'none'},
  tile: {height: TILE_HEIGHT},
});

export default FallingLane;
