import { SECOND_MS } from '@reforco/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

/** A smaller difference between two answers is only the network's delay. */
const JITTER_MS = 2 * SECOND_MS;

const aheadMs = createStore(() => 0);

export function noteServerTime(instant: string): void {
  const measured = Date.parse(instant) - Date.now();
  if (Math.abs(measured - aheadMs.getState()) > JITTER_MS) aheadMs.setState(measured);
}

/** What the server's clock read when the phone's read this. */
export function onServerClock(phoneMs: number): Date {
  return new Date(phoneMs + aheadMs.getState());
}

export function serverNow(): Date {
  return onServerClock(Date.now());
}

/** The server's time, read again at each interval, on return to the app and when the clock jumps. */
export function useNow(everyMs: number = 30 * SECOND_MS): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const subscriptions = [aheadMs.subscribe(tick), focusManager.subscribe(tick)];
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [everyMs]);
  return now;
}
