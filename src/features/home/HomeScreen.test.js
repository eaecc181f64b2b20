import {act, screen} from '@testing-library/react-native';
import {getMarchTime} from '../../../test/records';
import {renderApp} from '../../../test/renderApp';

jest.useFakeTimers({now: getMarchTime(2, 9)});

test('the greeting follows the time of day while Home stays open', async () => {
  await renderApp();
  await screen.findByText('Өглөөний мэнд');
  jest.setSystemTime(getMarchTime(2, 20));
  await act(() => jest.advanceTimersByTimeAsync(60000));
  expect(screen.getByText('Оройн мэнд')).toBeOnTheScreen();
});
