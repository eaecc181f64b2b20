import * as Haptics from 'expo-haptics';

/** Signals a right or wrong answer. A device with no vibrator rejects, which is ignored. */
export const playAnswerHaptic = isCorrect => {
  const {Success, Error} = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isCorrect ? Success : Error).catch(() => {});
};
