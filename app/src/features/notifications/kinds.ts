import type { NotificationKind } from '@reforco/contract';
import type { IconName } from '@/shared/components/ui';
import type { Hue } from '@/shared/theme';

interface Presentation {
  icon: IconName;
  hue: Hue;
  /** Where a tap leads, if not to the call-up. */
  opens?: 'chat' | 'wallet' | 'profile' | 'settings';
}

export const kinds: Record<NotificationKind, Presentation> = {
  call_up_nearby: { icon: 'megaphone-outline', hue: 'lime' },
  pay_raised: { icon: 'trending-up-outline', hue: 'lime' },
  invited: { icon: 'mail-open-outline', hue: 'cyan' },
  applied: { icon: 'person-add-outline', hue: 'blue' },
  application_withdrawn: { icon: 'person-remove-outline', hue: 'grey' },
  accepted: { icon: 'checkmark-circle-outline', hue: 'green' },
  rejected: { icon: 'close-circle-outline', hue: 'grey' },
  application_expired: { icon: 'people-outline', hue: 'grey' },
  dropped_out: { icon: 'exit-outline', hue: 'red' },
  call_up_cancelled: { icon: 'close-circle-outline', hue: 'red' },
  call_up_lapsed: { icon: 'hourglass-outline', hue: 'red' },
  payment_succeeded: { icon: 'card-outline', hue: 'green' },
  payment_failed: { icon: 'card-outline', hue: 'red' },
  pay_held: { icon: 'lock-closed-outline', hue: 'cyan' },
  pay_released: { icon: 'wallet-outline', hue: 'green', opens: 'wallet' },
  refund_sent: { icon: 'arrow-undo-outline', hue: 'green', opens: 'wallet' },
  refund_delayed: { icon: 'arrow-undo-outline', hue: 'yellow', opens: 'wallet' },
  dispute_opened: { icon: 'flag-outline', hue: 'yellow' },
  dispute_answered: { icon: 'flag-outline', hue: 'yellow' },
  dispute_released: { icon: 'shield-checkmark-outline', hue: 'cyan' },
  dispute_refunded: { icon: 'shield-checkmark-outline', hue: 'cyan' },
  payout_account_ready: { icon: 'business-outline', hue: 'green', opens: 'wallet' },
  payout_account_refused: { icon: 'business-outline', hue: 'red', opens: 'wallet' },
  payout_sent: { icon: 'arrow-up-outline', hue: 'green', opens: 'wallet' },
  payout_failed: { icon: 'alert-circle-outline', hue: 'red', opens: 'wallet' },
  review_open: { icon: 'star-outline', hue: 'yellow' },
  reviewed: { icon: 'star', hue: 'yellow', opens: 'profile' },
  message: { icon: 'chatbubble-outline', hue: 'cyan', opens: 'chat' },
  pay_reminder: { icon: 'alarm-outline', hue: 'yellow' },
  game_reminder: { icon: 'alarm-outline', hue: 'lime' },
  confirm_reminder: { icon: 'alarm-outline', hue: 'yellow' },
  content_hidden: { icon: 'eye-off-outline', hue: 'red', opens: 'settings' },
  suspended: { icon: 'ban-outline', hue: 'red', opens: 'settings' },
  reinstated: { icon: 'shield-checkmark-outline', hue: 'green', opens: 'profile' },
};
