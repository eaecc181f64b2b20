import {Pressable, StyleSheet, useWindowDimensions} from 'react-native';
import Card from '../../components/Card';
import FlipView from '../../components/FlipView';
import Headword from '../../components/Headword';
import Text from '../../components/Text';
import {createBrandCorners, PAGE_MARGIN, RADIUS} from '../../theme';
import CardBack from './CardBack';
import strings from './strings';

const CARD_PADDING = 16;

const Flashcard = ({item, toolbar, isRevealed, onReveal}) => {
  const contentWidth =
    useWindowDimensions().width - 2 * (PAGE_MARGIN + CARD_PADDING);
  return (
    <FlipView
      isFlipped={isRevealed}
      style={styles.container}
      front={
        <Card style={styles.face}>
          {toolbar}
          <Pressable role="button" onPress={onReveal} style={styles.question}>
            <Headword
              testID="flashcard-headword"
              item={item}
              maxWidth={contentWidth}
            />
            <Text variant="caption" size={14} align="center">
              {strings.recallHint}
            </Text>
          </Pressable>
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
  question: {
    flex: 1,
    gap: 16,
    justifyContent: 'center',
    padding: CARD_PADDING,
    paddingBottom: 56,
  },
});

export default Flashcard;
