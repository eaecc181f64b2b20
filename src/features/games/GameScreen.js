import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import ProgressHeader from '../../components/ProgressHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {getBestScores} from '../../db/gameResults';
import {dealGame} from '../../db/gameWords';
import {useAccount} from '../../hooks/useAccount';
import GameSession from './session/GameSession';
import TooFewWords from './session/TooFewWords';
import {useOpenGame} from './useOpenGame';

const loadRound = async (database, resultId, {game, lang, groupId}) => ({
  resultId,
  lang,
  previousBestScore: (await getBestScores(database, lang))[game],
  initialState: await dealGame(database, {
    game,
    lang,
    groupId,
    random: Math.random,
  }),
});

const GameScreen = ({navigation, route}) => {
  const {database} = useAccount();
  // A new result id deals a new round.
  const [resultId, setResultId] = useState(() => createUuid());
  const playAgain = useOpenGame(() => setResultId(createUuid()));
  const roundQuery = useQuery({
    queryKey: ['gameRound', resultId],
    queryFn: () => loadRound(database, resultId, route.params),
    staleTime: 'static',
    gcTime: 0,
  });

  if (roundQuery.data?.initialState) {
    return (
      <GameSession
        key={resultId}
        round={roundQuery.data}
        onPlayAgain={() => playAgain()}
      />
    );
  }
  return (
    <Screen header={<ProgressHeader onClose={navigation.goBack} />}>
      <QueryView query={roundQuery} skeletonHeights={[56, 120, 120, 120]}>
        {() => <TooFewWords {...route.params} />}
      </QueryView>
    </Screen>
  );
};

export default GameScreen;
