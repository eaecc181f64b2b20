import {useAutoAdvance} from '../session/useAutoAdvance';
import {useTrigger} from '../session/useTrigger';

/** Plays the word of each right answer, and moves on after the delays of `useAutoAdvance`. */
export const useWordFeedback = (session, delays) => {
  const {feedback} = session.state;
  useTrigger(feedback?.isCorrect && feedback, ({item}) =>
    session.playSound(audio => audio.playWord(item)),
  );
  useAutoAdvance(session, delays);
};
