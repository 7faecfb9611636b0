import type { NoticeTopic, NotificationKind } from '@reforco/contract';

interface Handling {
  /** The toggle that silences it. Notices about the account itself have none. */
  topic?: NoticeTopic;
  mailed?: true;
}

export const handling: Record<NotificationKind, Handling> = {
  call_up_nearby: { topic: 'callUps' },
  pay_raised: { topic: 'callUps' },
  invited: { topic: 'callUps', mailed: true },
  applied: { topic: 'roster', mailed: true },
  application_withdrawn: { topic: 'roster' },
  accepted: { topic: 'roster', mailed: true },
  rejected: { topic: 'roster', mailed: true },
  application_expired: { topic: 'roster', mailed: true },
  dropped_out: { topic: 'roster', mailed: true },
  call_up_cancelled: { topic: 'roster', mailed: true },
  call_up_lapsed: { topic: 'roster', mailed: true },
  review_open: { topic: 'reminders' },
  reviewed: { topic: 'roster' },
  message: { topic: 'chat', mailed: true },
  // The receipt is this one's mail.
  payment_succeeded: { topic: 'money' },
  payment_failed: { topic: 'money', mailed: true },
  pay_held: { topic: 'money', mailed: true },
  pay_released: { topic: 'money', mailed: true },
  refund_sent: { topic: 'money', mailed: true },
  refund_delayed: { topic: 'money', mailed: true },
  dispute_opened: { topic: 'money', mailed: true },
  dispute_answered: { topic: 'money' },
  dispute_released: { topic: 'money', mailed: true },
  dispute_refunded: { topic: 'money', mailed: true },
  payout_sent: { topic: 'money' },
  payout_failed: { topic: 'money', mailed: true },
  pay_reminder: { topic: 'reminders', mailed: true },
  game_reminder: { topic: 'reminders', mailed: true },
  confirm_reminder: { topic: 'reminders', mailed: true },
  payout_account_ready: { mailed: true },
  payout_account_refused: { mailed: true },
  content_hidden: { mailed: true },
  suspended: { mailed: true },
  reinstated: { mailed: true },
};

export function isMuted(kind: NotificationKind, muted: NoticeTopic[]): boolean {
  const { topic } = handling[kind];
  return topic !== undefined && muted.includes(topic);
}
