import { createSystemClock } from './systemClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads the wall clock, which advances while no timer runs', () => {
  const clock = createSystemClock();

  jest.setSystemTime(1_800_000_000_000);

  expect(clock.getNowMs()).toBe(1_800_000_000_000);
});

it('keeps ticking for the remaining subscribers', () => {
  const clock = createSystemClock();
  const listener = jest.fn();
  const unsubscribeOther = clock.subscribeToTicks(jest.fn());
  clock.subscribeToTicks(listener);

  unsubscribeOther();
  jest.advanceTimersByTime(1000);

  expect(listener).toHaveBeenCalledTimes(4);
});

it('clears its interval after the last subscriber leaves', () => {
  const unsubscribe = createSystemClock().subscribeToTicks(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
