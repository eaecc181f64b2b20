import {StyleSheet, useWindowDimensions} from 'react-native';
import Card from '../../components/Card';
import FlipView from '../../components/FlipView';
import {useScopedAudio} from '../../hooks/useScopedAudio';
import {createBrandCorners, PAGE_MARGIN, RADIUS} from '../../theme';
import CardBack from './CardBack';
import {CARD_PADDING} from './CardFront';

/** `renderFront(contentWidth)` renders the question. */
const Flashcard = ({item, toolbar, isRevealed, renderFront}) => {
  const contentWidth =
    useWindowDimensions().width - 2 * (PAGE_MARGIN + CARD_PADDING);
  useScopedAudio();

  return (
    <FlipView
      isFlipped={isRevealed}
      style={styles.container}
      front={
        <Card style={styles.face}>
          {toolbar}
          {renderFront(contentWidth)}
        </Card>
      }
      back={
        isRevealed && (
          <Card style={styles.face}>
            {toolbar}
            <CardBack item={item} contentWidth={contentWidth} />
          </Card>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  face: {
    ...createBrandCorners(RADIUS.hero),
    flex: 1,
    overflow: 'hidden',
    padding: 0,
  },
});

export default Flashcard;
