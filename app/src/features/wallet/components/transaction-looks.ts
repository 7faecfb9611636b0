import type { TransferState, WalletTxn } from '@reforco/contract';
import type { IconName } from '@/shared/components/ui';
import type { Color, Hue } from '@/shared/theme';

interface Look {
  icon: IconName;
  hue: Hue;
  /** Empty for money that does not enter or leave the wallet. */
  sign: '+' | '−' | '';
  amountTone: Color;
}

export const looks = {
  held: { icon: 'lock-closed-outline', hue: 'cyan', sign: '+', amountTone: 'cyan' },
  released: { icon: 'arrow-down', hue: 'green', sign: '+', amountTone: 'green' },
  reversed: { icon: 'close', hue: 'grey', sign: '', amountTone: 'grey' },
  refunding: { icon: 'arrow-undo-outline', hue: 'yellow', sign: '', amountTone: 'white' },
  refunded: { icon: 'arrow-undo-outline', hue: 'green', sign: '', amountTone: 'white' },
  delayed: { icon: 'time-outline', hue: 'yellow', sign: '', amountTone: 'white' },
  sending: { icon: 'arrow-up', hue: 'yellow', sign: '−', amountTone: 'white' },
  sent: { icon: 'arrow-up', hue: 'grey', sign: '−', amountTone: 'white' },
  failed: { icon: 'arrow-up', hue: 'red', sign: '−', amountTone: 'grey' },
  returned: { icon: 'return-down-back', hue: 'green', sign: '+', amountTone: 'green' },
} satisfies Record<string, Look>;

type Standing = keyof typeof looks;

const standings = {
  hold: { pending: 'held', done: 'released', failed: 'reversed' },
  refund: { pending: 'refunding', done: 'refunded', failed: 'delayed' },
  withdrawal: { pending: 'sending', done: 'sent', failed: 'failed' },
} satisfies Record<string, Record<TransferState, Standing>>;

/** A transaction's type and state, as the one word that its owner would use. */
export function standingOf({ type, state }: WalletTxn): Standing {
  if (type === 'release') return 'released';
  if (type === 'withdrawal_failed') return 'returned';
  return standings[type][state];
}
