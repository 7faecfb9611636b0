import { formatStart, MINUTE_MS } from '@reforco/contract';
import { ask, type Command, post } from './server';

export const CLOCK_ZONE = 'Europe/Lisbon';

export function copy(text: string): Command {
  return () => navigator.clipboard.writeText(text).then(() => `Copied ${text}`);
}

export function advanceClock(ms: number): Command {
  return async () => {
    const { now } = await post<{ now: string }>('/clock', { advanceMinutes: ms / MINUTE_MS });
    return `It is now ${formatStart({ startsAt: now, timeZone: CLOCK_ZONE }, 'en')}`;
  };
}

export function skipTo(instant: Date): Command {
  return async () => {
    const { now } = await ask<{ now: string }>('/clock');
    return advanceClock(Math.max(0, instant.getTime() - Date.parse(now)))();
  };
}

export function sendApplicants(callUpId: string): Command {
  return async () => {
    const { applied } = await post<{ applied: string[] }>(`/call-ups/${callUpId}/applicants`);
    if (applied.length === 0)
      throw new Error('Every seeded athlete of this sport has applied, or has another game then');
    return `${new Intl.ListFormat('en-GB').format(applied)} applied`;
  };
}

export function tellBank(path: string, body: object, result: string): Command {
  return () => post(`/bank/${path}`, body).then(() => result);
}
