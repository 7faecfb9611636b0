import { applicationRefusals } from './api/applications';
import { authRefusals } from './api/auth';
import { bookingRefusals } from './api/bookings';
import { callUpRefusals } from './api/call-ups';
import { chatRefusals } from './api/chat';
import { discoveryRefusals } from './api/discovery';
import { disputeRefusals } from './api/disputes';
import { moderationRefusals } from './api/moderation';
import { notificationRefusals } from './api/notifications';
import { passkeyRefusals } from './api/passkeys';
import { paymentRefusals } from './api/payments';
import { photoRefusals } from './api/photos';
import { privacyRefusals } from './api/privacy';
import { reviewRefusals } from './api/reviews';
import { stuckMoneyRefusals } from './api/stuck-money';
import { walletRefusals } from './api/wallet';
import { generalRefusals } from './http/errors';

/** Every error code, with its status and its message. */
export const refusals = {
  ...generalRefusals,
  ...applicationRefusals,
  ...authRefusals,
  ...bookingRefusals,
  ...callUpRefusals,
  ...chatRefusals,
  ...discoveryRefusals,
  ...disputeRefusals,
  ...moderationRefusals,
  ...notificationRefusals,
  ...passkeyRefusals,
  ...paymentRefusals,
  ...photoRefusals,
  ...privacyRefusals,
  ...reviewRefusals,
  ...stuckMoneyRefusals,
  ...walletRefusals,
};

export type RefusalCode = keyof typeof refusals;
