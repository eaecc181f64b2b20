import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';
import FlipView from '../../../components/FlipView';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {isTileMatched, PAIR_COUNT} from '../../../domain/games/pairs';
import {RADIUS, useColors} from '../../../theme';
import GameLayout from '../session/GameLayout';
import strings from '../strings';
import Tile, {getTileStatus} from './Tile';
import TileGrid from './TileGrid';
import TileLabel from './TileLabel';
import {useWordFeedback} from './useWordFeedback';

const MemoryTile = ({session: {state, dispatch}, tile, index, size}) => {
  const colors = useColors();
  const status = isTileMatched(state, tile)
    ? 'correct'
    : getTileStatus(state, tile);
  const selectTile = () => dispatch({type: 'select', tile});
  return (
    <FlipView
      isFlipped={status !== 'idle'}
      style={size}
      front={
        <Touchable
          aria-label={strings.formatHiddenTile(index + 1)}
          onPress={selectTile}
          style={styles.cover}>
          <LinearGradient
            colors={[colors.brand, colors.brandLight]}
            start={{x: 0, y: 0}}
            end={{x: 1, y: 1}}
            style={styles.gradient}>
            <Icon name="feather" color="white" size={size.width * 0.44} />
          </LinearGradient>
        </Touchable>
      }
      back={
        <Tile
          status={status}
          aria-label={tile.text}
          onPress={selectTile}
          style={size}>
          <TileLabel tile={tile} {...size} />
        </Tile>
      }
    />
  );
};

const MemoryBoard = ({session}) => {
  useWordFeedback(session, {correctDelayMs: 800, wrongDelayMs: 1600});
  return (
    <GameLayout
      session={session}
      count={session.state.correct}
      totalCount={PAIR_COUNT}
      title={strings.memoryTitle}
      isScrollable={false}>
      <TileGrid columnCount={3} rowCount={4}>
        {size =>
          session.state.tiles.map((tile, index) => (
            <MemoryTile
              key={tile.id}
              session={session}
              tile={tile}
              index={index}
              size={size}
            />
          ))
        }
      </TileGrid>
    </GameLayout>
  );
};

const styles = StyleSheet.create({
  cover: {borderRadius: RADIUS.button, flex: 1},
  gradient: {alignItems: 'center', flex: 1, justifyContent: 'center'},
});

export default MemoryBoard;
