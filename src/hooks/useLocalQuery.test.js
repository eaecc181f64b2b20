import {useIsFocused} from '@react-navigation/native';
import {act} from '@testing-library/react-native';
import {renderQueryHook} from '../../test/renderQueryHook';
import {invalidateLocalQueries, useLocalQuery} from './useLocalQuery';

jest.mock('@react-navigation/native', () => ({useIsFocused: jest.fn()}));
jest.useFakeTimers();

const READ_DURATION_MS = 100;

let storedValue;
let hook;

const readValue = jest.fn(() => {
  const value = storedValue;
  return new Promise(resolve => setTimeout(resolve, READ_DURATION_MS, value));
});
const advanceTime = (durationMs = 2 * READ_DURATION_MS) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const writeValue = value => {
  storedValue = value;
  invalidateLocalQueries(hook.queryClient);
};
const setFocus = isFocused => {
  useIsFocused.mockReturnValue(isFocused);
  hook.rerender();
};

beforeEach(() => {
  storedValue = 'old';
  useIsFocused.mockReturnValue(true);
  hook = renderQueryHook(() => useLocalQuery(['value'], readValue).data);
});

test('a write during the first read is shown', async () => {
  writeValue('new');
  await advanceTime();
  expect(hook.result.current).toBe('new');
});

test('an unfocused screen reads again only on focus', async () => {
  await advanceTime();
  setFocus(false);
  writeValue('new');
  await advanceTime();
  expect(readValue).toHaveBeenCalledTimes(1);
  setFocus(true);
  await advanceTime();
  expect(hook.result.current).toBe('new');
});

test('a screen that was unfocused for an hour still has its data', async () => {
  await advanceTime();
  setFocus(false);
  await advanceTime(60 * 60 * 1000);
  setFocus(true);
  expect(hook.result.current).toBe('old');
});
