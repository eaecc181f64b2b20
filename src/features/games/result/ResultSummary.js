import {StyleSheet, View} from 'react-native';
import Celebration from '../../../components/Celebration';
import StatTiles from '../../../components/StatTiles';
import {GAME_CATALOG} from '../../../domain/games/catalog';
import {summarizeGame} from '../../../domain/games/gameState';
import {rateResult} from '../../../domain/games/scoring';
import {GAP, PAGE_MARGIN, useColors} from '../../../theme';
import BestScore from '../BestScore';
import strings from '../strings';

/** The part of the result screen that is shared as a picture. */
const ResultSummary = ({ref, session: {state, round}}) => {
  const colors = useColors();
  const {game, score, correct, total, xp} = summarizeGame(state);
  const bestScore = Math.max(score, round.previousBestScore ?? 0);
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.summary, {backgroundColor: colors.background}]}>
      <Celebration
        title={strings.resultTitles[rateResult(state, round.previousBestScore)]}
        subtitle={strings.formatResultSubtitle(
          GAME_CATALOG[game].name,
          strings.languages[round.lang],
        )}
      />
      <StatTiles
        stats={[
          {icon: 'star', color: 'cyan', value: score, label: strings.score},
          {
            icon: 'bullseye',
            color: 'green',
            value: `${correct}/${total}`,
            label: strings.correctCount,
          },
          {
            icon: 'lightning-bolt',
            color: 'yellow',
            value: `+${xp}`,
            label: strings.xp,
          },
        ]}
      />
      {bestScore > 0 && (
        <View style={styles.bestScore}>
          <BestScore hasCaption score={bestScore} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The picture includes the page margins.
  summary: {
    gap: GAP,
    marginBottom: -8,
    marginHorizontal: -PAGE_MARGIN,
    paddingBottom: GAP,
    paddingHorizontal: PAGE_MARGIN,
  },
  bestScore: {alignItems: 'center'},
});

export default ResultSummary;
