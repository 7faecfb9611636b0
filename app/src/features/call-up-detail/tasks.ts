import type { Applicant, BookedAthlete, Dispute } from '@reforco/contract';

/** Something that the screen does in a sheet. */
export type Task =
  | { kind: 'apply' | 'cancel' | 'raise' | 'replace' }
  | { kind: 'leave' | 'remove'; application: Applicant }
  | { kind: 'confirm'; bookings: BookedAthlete[] }
  | { kind: 'dispute'; booking: BookedAthlete }
  | { kind: 'answer'; dispute: Dispute };

export type StartTask = (task: Task) => void;
