import type { CallUp, PaymentMethod } from '@reforco/contract';
import type { Faults } from '@reforco/test/bank/faults';

export interface Login {
  name: string;
  email: string;
  note: string;
}

export interface Mail {
  serial: number;
  to: string;
  subject: string;
  html: string;
  code?: string;
}

export type ListedCallUp = Pick<
  CallUp,
  'id' | 'sport' | 'position' | 'venueName' | 'startsAt' | 'timeZone' | 'durationMin' | 'state'
> & { organizer: string | null };

export interface Order {
  kind: 'payment' | 'refund' | 'payout' | 'account';
  ref: string;
  id: string;
  state: 'pending' | 'succeeded' | 'failed';
  /** The phone number or e-mail address that the bank knows its customer by. */
  customer?: string | null;
  method?: PaymentMethod;
  amountCents?: number;
}

/** All that the console's page shows. Every list has its newest first. */
export interface Overview {
  now: string;
  logins: Login[];
  mail: Mail[];
  callUps: ListedCallUp[];
  orders: Order[];
  faults: Faults;
}
