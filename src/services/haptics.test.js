import {notificationAsync} from 'expo-haptics';
import {playAnswerHaptic} from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  [true, 'success'],
  [false, 'error'],
])('isCorrect %p plays the %s feedback', (isCorrect, expectedType) => {
  playAnswerHaptic(isCorrect);
  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});
