import type { PaymentMethod } from '@reforco/contract';
import type { IconName } from '@/shared/components/ui';

export const methodIcons: Record<PaymentMethod, IconName> = {
  mbway: 'phone-portrait-outline',
  card: 'card-outline',
};
