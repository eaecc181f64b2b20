import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {isTileMatched, PAIR_COUNT} from '../../../domain/games/pairs';
import {interleaveLists} from '../../../domain/lists';
import {RADIUS, useColors} from '../../../theme';
import GameLayout from '../session/GameLayout';
import strings from '../strings';
import Tile, {getTileStatus} from './Tile';
import TileGrid from './TileGrid';
import TileLabel from './TileLabel';
import {useWordFeedback} from './useWordFeedback';

const CLEAR_TIMING = {duration: 220};

const MatchTile = ({session: {state, dispatch}, tile, size}) => {
  const colors = useColors();
  const isMatched = isTileMatched(state, tile);
  const isSelected = state.selection.includes(tile);
  const isCleared = isMatched && !isSelected;
  const clearStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCleared ? 0 : 1, CLEAR_TIMING),
    transform: [{scale: withTiming(isCleared ? 0.7 : 1, CLEAR_TIMING)}],
  }));
  return (
    <View
      aria-hidden={isMatched}
      style={[styles.slot, isMatched && {backgroundColor: colors.shadow}]}>
      <Animated.View style={clearStyle}>
        <Tile
          status={isMatched ? 'correct' : getTileStatus(state, tile)}
          aria-label={tile.text}
          aria-selected={isSelected}
          disabled={isMatched}
          onPress={() => dispatch({type: 'select', tile})}
          style={size}>
          <TileLabel tile={tile} {...size} />
        </Tile>
      </Animated.View>
    </View>
  );
};

const MatchBoard = ({session}) => {
  const {tiles, correct} = session.state;
  useWordFeedback(session, {correctDelayMs: 450, wrongDelayMs: 650});
  const columns = [
    tiles.filter(tile => tile.isHeadword),
    tiles.filter(tile => !tile.isHeadword),
  ];
  return (
    <GameLayout
      session={session}
      count={correct}
      totalCount={PAIR_COUNT}
      title={strings.matchTitle}
      isScrollable={false}>
      <TileGrid columnCount={columns.length} rowCount={PAIR_COUNT}>
        {size =>
          interleaveLists(columns).map(tile => (
            <MatchTile
              key={tile.id}
              session={session}
              tile={tile}
              size={size}
            />
          ))
        }
      </TileGrid>
    </GameLayout>
  );
};

const styles = StyleSheet.create({
  slot: {borderRadius: RADIUS.button},
});

export default MatchBoard;
