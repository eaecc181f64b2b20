import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Card from '../../../components/Card';
import Headword from '../../../components/Headword';
import Icon from '../../../components/Icon';
import Reading from '../../../components/Reading';
import {countLives, LANE_COUNT, MAX_LIVES} from '../../../domain/games/falling';
import {getCurrentQuestion} from '../../../domain/games/questions';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {createBrandCorners, GAP, PAGE_MARGIN} from '../../../theme';
import GameLayout from '../session/GameLayout';
import strings from '../strings';
import FallingQuestion from './FallingQuestion';
import TileGrid from './TileGrid';
import {useWordFeedback} from './useWordFeedback';

const Lives = ({count}) => (
  <View accessible aria-label={strings.formatLives(count)} style={styles.lives}>
    {Array.from({length: MAX_LIVES}, (_, index) => (
      <Icon
        key={index}
        name={index < count ? 'heart' : 'heart-outline'}
        color={index < count ? 'coral' : 'muted'}
        size={22}
      />
    ))}
  </View>
);

const FallingBoard = ({session}) => {
  const {state} = session;
  const {item} = getCurrentQuestion(state);
  const {width} = useWindowDimensions();
  const isCompact = useIsCompact();
  useWordFeedback(session, {correctDelayMs: 550, wrongDelayMs: 1600});
  return (
    <GameLayout
      session={session}
      count={state.total}
      totalCount={state.questions.length}
      status={<Lives count={countLives(state)} />}
      isScrollable={false}>
      <Card style={[styles.prompt, {minHeight: isCompact ? 84 : 116}]}>
        <Headword
          role="heading"
          item={item}
          maxWidth={width - 2 * (PAGE_MARGIN + GAP)}
          maxSize={isCompact ? 40 : 56}
        />
        <Reading lang={item.lang} reading={item.reading} align="center" />
      </Card>
      <TileGrid columnCount={LANE_COUNT} rowCount={1}>
        {cellSize => (
          <FallingQuestion
            key={state.questionIndex}
            session={session}
            cellSize={cellSize}
          />
        )}
      </TileGrid>
    </GameLayout>
  );
};

const styles = StyleSheet.create({
  lives: {flexDirection: 'row'},
  prompt: {
    ...createBrandCorners(28),
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP,
    paddingVertical: 4,
  },
});

export default FallingBoard;
