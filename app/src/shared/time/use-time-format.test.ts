import { afterEach, expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@reforco/contract';
import { act, renderHook } from '@testing-library/react-native';
import { useLiveTimeFormat, useTimeFormat } from '.';

afterEach(() => {
  jest.useRealTimers();
});

test('useTimeFormat does not re-render within an hour', () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:01:00Z') });
  const useSpiedFormat = jest.fn(useTimeFormat);
  renderHook(useSpiedFormat);

  act(() => jest.advanceTimersByTime(58 * MINUTE_MS));

  expect(useSpiedFormat).toHaveBeenCalledTimes(1);
});

test('"Tomorrow" becomes "Today" at midnight', () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T23:59:00Z') });
  const { result } = renderHook(() => useTimeFormat().day('2027-01-08T20:00:00Z', 'Europe/Lisbon'));
  expect(result.current).toBe('Tomorrow');

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(result.current).toBe('Today');
});

test('useLiveTimeFormat updates elapsed time every minute', () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:01:00Z') });
  const { result } = renderHook(() => useLiveTimeFormat().ago('2027-01-07T10:00:00Z'));

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(result.current).toBe('2 min ago');
});
