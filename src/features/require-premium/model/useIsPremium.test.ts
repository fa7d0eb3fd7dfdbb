import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useIsPremium } from './useIsPremium';

jest.mock('@/shared/session', () => ({
  useCurrentUser: () => ({ premiumUntil: '2027-04-17T10:00:00Z' }),
}));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-04-17T09:59:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  [59_000, true],
  [61_000, false],
])('with one minute left, after %i ms returns %s', (elapsedMs, expected) => {
  const { result } = renderHook(useIsPremium);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});

it('detects an expiry that happened in the background', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { result } = renderHook(useIsPremium);
  jest.setSystemTime(Date.parse('2027-04-18T00:00:00Z'));

  act(() => addEventListener.mock.lastCall?.[1]('active'));

  expect(result.current).toBe(false);
});
