import {useMutation} from '@tanstack/react-query';
import {act} from '@testing-library/react-native';
import {renderQueryHook} from '../../test/renderQueryHook';
import {useExclusiveMutation} from './useExclusiveMutation';

jest.useFakeTimers();

test.each([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('injected failure'))],
])('each double call runs once when the mutation %s', async (_, getResult) => {
  const mutationFn = jest.fn(getResult);
  const {result} = renderQueryHook(() =>
    useExclusiveMutation(useMutation({mutationFn})),
  );
  for (const expectedCount of [1, 2, 3]) {
    await act(async () => {
      result.current.mutate();
      result.current.mutate();
      await jest.advanceTimersByTimeAsync(10);
    });
    expect(mutationFn).toHaveBeenCalledTimes(expectedCount);
  }
});
