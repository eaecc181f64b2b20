import FallingBoard from '../boards/FallingBoard';
import MatchBoard from '../boards/MatchBoard';
import MemoryBoard from '../boards/MemoryBoard';
import SentenceBoard from '../boards/SentenceBoard';
import ToneBoard from '../boards/ToneBoard';
import GameResult from '../result/GameResult';
import {useGameSession} from './useGameSession';

const BOARDS = {
  match: MatchBoard,
  falling: FallingBoard,
  tone: ToneBoard,
  memory: MemoryBoard,
  sentence: SentenceBoard,
};

/** One round, from its first question to its result. */
const GameSession = ({round, onPlayAgain}) => {
  const session = useGameSession(round);
  const Board = BOARDS[session.state.game];
  return session.state.isFinished ? (
    <GameResult session={session} onPlayAgain={onPlayAgain} />
  ) : (
    <Board session={session} />
  );
};

export default GameSession;
