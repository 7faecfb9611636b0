import { Injectable } from '@nestjs/common';
import { type CancelTerms, getShareCents } from '@reforco/contract';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import type { Transaction } from '../../platform/database/database';
import { LedgerService } from '../ledger/ledger.service';
import { RefundsService } from '../refunds/refunds.service';
import { type NewWalletTxn, WalletService } from '../wallet/wallet.service';
import { type FeeFate, held, released, reversed } from './bookings.postings';
import type { BookingRow } from './bookings.tables';

function payOf(callUp: CallUpRow, booking: BookingRow): Omit<NewWalletTxn, 'type' | 'state'> {
  return {
    userId: booking.athleteId,
    amountCents: booking.payCents,
    bookingId: booking.id,
    callUpId: callUp.id,
    counterpartId: callUp.organizerId,
  };
}

/** A booking's money, in the ledger and in its athlete's wallet. The caller has locked the athlete. */
@Injectable()
export class HoldsService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly wallet: WalletService,
    private readonly refunds: RefundsService,
  ) {}

  async place(tx: Transaction, callUp: CallUpRow, bookings: BookingRow[]): Promise<void> {
    await this.ledger.post(tx, ...bookings.map(held));
    const holds = bookings.map((booking): NewWalletTxn => ({
      ...payOf(callUp, booking),
      type: 'hold',
      state: 'pending',
    }));
    await this.wallet.record(tx, ...holds);
  }

  async release(tx: Transaction, callUp: CallUpRow, booking: BookingRow): Promise<void> {
    await this.ledger.post(tx, released(booking));
    await this.wallet.closeHolds(tx, [booking.id], 'done');
    await this.wallet.record(tx, { ...payOf(callUp, booking), type: 'release', state: 'done' });
  }

  async refundShare(tx: Transaction, booking: BookingRow): Promise<void> {
    await this.reverse(tx, [booking], 'returned');
    await this.refunds.start(tx, booking.paymentId, {
      amountCents: getShareCents(booking),
      counterpartId: booking.athleteId,
      bookingId: booking.id,
    });
  }

  /** Gives back bookings of one payment in a single refund. */
  async refundTogether(tx: Transaction, bookings: BookingRow[], terms: CancelTerms): Promise<void> {
    const [first] = bookings;
    if (!first) return;
    await this.reverse(tx, bookings, terms.isLate ? 'kept' : 'returned');
    await this.refunds.start(tx, first.paymentId, { amountCents: terms.refundCents });
  }

  private async reverse(tx: Transaction, bookings: BookingRow[], fee: FeeFate): Promise<void> {
    await this.ledger.post(tx, ...bookings.map((booking) => reversed(booking, fee)));
    const ids = bookings.map(({ id }) => id);
    await this.wallet.closeHolds(tx, ids, 'failed');
  }
}
