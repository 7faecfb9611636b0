/** The time that every deadline is judged by. Codes, tokens and rate limits use real time instead. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
