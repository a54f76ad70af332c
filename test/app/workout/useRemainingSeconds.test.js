import { createTimer } from '@chalkpost/domain/workout/timer';
import { act, renderHook } from '@testing-library/react-native';
import { useRemainingSeconds } from '../../../src/hooks/workout/useRemainingSeconds';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

test('it counts down while the timer runs', () => {
  const { result } = renderHook(useRemainingSeconds, { initialProps: createTimer(5, Date.now()) });

  act(() => jest.advanceTimersByTime(2000));

  expect(result.current).toBe(3);
});

test('it starts no interval without a timer', () => {
  renderHook(useRemainingSeconds, { initialProps: null });

  expect(jest.getTimerCount()).toBe(0);
});

test('it clears its interval when the timer ends', () => {
  renderHook(useRemainingSeconds, { initialProps: createTimer(5, Date.now()) });

  act(() => jest.advanceTimersByTime(5000));

  expect(jest.getTimerCount()).toBe(0);
});
