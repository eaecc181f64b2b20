import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import MascotPrompt from '../../../components/MascotPrompt';
import Text from '../../../components/Text';
import {getCurrentQuestion} from '../../../domain/games/questions';
import {isSentenceComplete} from '../../../domain/games/sentence';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {MIN_TARGET_SIZE, useColors} from '../../../theme';
import GameLayout from '../session/GameLayout';
import strings from '../strings';
import SentenceFeedback from './SentenceFeedback';
import SentenceTile from './SentenceTile';

const LINE_WIDTH = 2;

const SentenceBoard = ({session}) => {
  const {state, round, dispatch} = session;
  const colors = useColors();
  const isCompact = useIsCompact();
  const {example, tiles} = getCurrentQuestion(state);
  const tileHeight = example.pinyin && !isCompact ? 66 : MIN_TARGET_SIZE;
  const linePadding = isCompact ? 3 : 7;
  const lineHeight = tileHeight + 2 * linePadding;
  const tileGap = isCompact ? 6 : 10;

  const renderTile = (tile, isUsed) => (
    <SentenceTile
      key={`${state.questionIndex}:${tile.id}`}
      tile={tile}
      lang={round.lang}
      height={tileHeight}
      isUsed={isUsed}
      disabled={state.feedback !== null}
      onPress={() => dispatch({type: 'select', tile})}
    />
  );
  return (
    <GameLayout
      session={session}
      count={state.total}
      totalCount={state.questions.length}
      title={isCompact ? undefined : strings.sentenceTitle}
      footer={
        state.feedback ? (
          <SentenceFeedback session={session} />
        ) : (
          <Button
            label={strings.check}
            disabled={!isSentenceComplete(state)}
            onPress={() => dispatch({type: 'submit'})}
          />
        )
      }>
      <MascotPrompt>
        <Text testID="sentence-prompt" size={isCompact ? 15 : 17}>
          {example.mn}
        </Text>
      </MascotPrompt>
      <View
        role="group"
        aria-label={strings.builtSentence}
        style={[
          styles.sentence,
          {
            borderColor: colors.outline,
            columnGap: tileGap,
            minHeight: 2 * lineHeight + 3 * LINE_WIDTH,
            paddingVertical: linePadding,
            rowGap: 2 * linePadding + LINE_WIDTH,
          },
        ]}>
        <View
          style={[
            styles.line,
            {backgroundColor: colors.outline, top: lineHeight},
          ]}
        />
        {state.selection.map(tile => renderTile(tile, false))}
      </View>
      {!state.feedback && (
        <View
          role="group"
          aria-label={strings.availableWords}
          style={[styles.availableTiles, {gap: tileGap}]}>
          {tiles.map(tile => renderTile(tile, state.selection.includes(tile)))}
        </View>
      )}
    </GameLayout>
  );
};

const styles = StyleSheet.create({
  sentence: {
    alignContent: 'flex-start',
    borderBottomWidth: LINE_WIDTH,
    borderTopWidth: LINE_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  line: {height: LINE_WIDTH, left: 0, position: 'absolute', right: 0},
  availableTiles: {
    alignContent: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});

export default SentenceBoard;
