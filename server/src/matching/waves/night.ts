import { DateTime } from 'luxon';

const NIGHT_FROM_HOUR = 22;
const NIGHT_UNTIL_HOUR = 8;

/** When the night that holds `now` ends. Undefined by day. */
export function endOfNight(now: Date, zone: string): Date | undefined {
  const local = DateTime.fromJSDate(now, { zone });
  if (local.hour >= NIGHT_UNTIL_HOUR && local.hour < NIGHT_FROM_HOUR) return undefined;
  const day = local.hour < NIGHT_UNTIL_HOUR ? local : local.plus({ days: 1 });
  return day.set({ hour: NIGHT_UNTIL_HOUR }).startOf('hour').toJSDate();
}
