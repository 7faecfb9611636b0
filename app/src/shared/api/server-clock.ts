import { SECOND_MS } from '@reforco/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';

/** A smaller difference between two answers is only the network's delay. */
const JITTER_MS = 2 * SECOND_MS;

const DEFAULT_INTERVAL_MS = 30 * SECOND_MS;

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

/** Calls `listener` every `intervalMs`, on return to the app and when the server's clock jumps. */
function subscribeToClock(listener: () => void, intervalMs = DEFAULT_INTERVAL_MS): () => void {
  const timer = setInterval(listener, intervalMs);
  const subscriptions = [aheadMs.subscribe(listener), focusManager.subscribe(listener)];
  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** The server's time. Re-renders every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => subscribeToClock(() => setNow(serverNow()), intervalMs), [intervalMs]);
  return now;
}

/** A value derived from the server's time. Re-renders only when the value's identity changes. */
export function useClockSelector<Value>(selectValue: (now: Date) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(serverNow()));
}
