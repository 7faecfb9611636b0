import type { Objection } from '../../platform/http/refusal';
import type { UserRow } from './users.tables';

/** Repeats the access guard's check: a deletion or suspension can commit before `user` is locked. */
export function checkUserActive(user: Pick<UserRow, 'deletedAt' | 'suspendedAt'>): Objection {
  if (user.deletedAt) return 'signed_out';
  return user.suspendedAt ? 'suspended' : undefined;
}
