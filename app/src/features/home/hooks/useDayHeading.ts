import type { CallUp } from '@reforco/contract';
import { useMemo } from 'react';
import { type TimeFormat, useTimeFormat } from '@/shared/time';

type DayHeading = (callUp: CallUp) => string;

function remembering(time: TimeFormat): DayHeading {
  const known = new WeakMap<CallUp, string>();
  return (callUp) => {
    const day = known.get(callUp) ?? time.day(callUp.startsAt, callUp.timeZone);
    known.set(callUp, day);
    return day;
  };
}

/** A list asks for each row's heading again at every new page, and time zones are slow to work out. */
export function useDayHeading(): DayHeading {
  const time = useTimeFormat();
  return useMemo(() => remembering(time), [time]);
}
