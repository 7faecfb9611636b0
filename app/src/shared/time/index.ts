import { HOUR_MS, MINUTE_MS } from '@reforco/contract';
import { useClockSelector, useNow } from '@/shared/api/server-clock';
import { useLanguage } from '@/shared/i18n';
import { type TimeFormat as LiveTimeFormat, timeFormat } from './time-format';

export type TimeFormat = Omit<LiveTimeFormat, 'now' | 'ago'>;

function getHourStartMs(now: Date): number {
  return Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
}

/** Formats in the user's language. Re-renders only on the hour, when "Today" can change. */
export function useTimeFormat(): TimeFormat {
  const hourStartMs = useClockSelector(getHourStartMs);
  const language = useLanguage();
  return timeFormat(new Date(hourStartMs), language);
}

/** Adds `now` and `ago` to `useTimeFormat`, and re-renders every minute. */
export function useLiveTimeFormat(): LiveTimeFormat {
  return timeFormat(useNow(MINUTE_MS), useLanguage());
}
