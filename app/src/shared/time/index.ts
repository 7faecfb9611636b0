import { MINUTE_MS } from '@reforco/contract';
import { useNow } from '@/shared/api/server-clock';
import { useLanguage } from '@/shared/i18n';
import { type TimeFormat, timeFormat } from './time-format';

export type { TimeFormat };

/** Times in the user's language, relative to the server's clock. */
export function useTimeFormat(): TimeFormat {
  return timeFormat(useNow(MINUTE_MS), useLanguage());
}
