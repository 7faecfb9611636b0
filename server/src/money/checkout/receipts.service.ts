import { Inject, Injectable } from '@nestjs/common';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import { UsersService } from '../../people/users/users.service';
import type { Transaction } from '../../platform/database/database';
import { Outbox } from '../../platform/mail/outbox';
import { SETTINGS, type Settings } from '../../platform/settings';
import { PaymentsService } from '../payments/payments.service';
import type { PaymentRow } from '../payments/payments.tables';
import { buildReceiptLetter } from './receipt-letter';

@Injectable()
export class ReceiptsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly outbox: Outbox,
    private readonly users: UsersService,
    private readonly payments: PaymentsService,
  ) {}

  /** A receipt is proof of a charge, so no notification toggle silences it. */
  async mail(tx: Transaction, callUp: CallUpRow, payment: PaymentRow): Promise<void> {
    const { email, language } = await this.users.get(payment.organizerId, tx);
    if (!email) return;
    const receipt = await this.payments.receiptFor(tx, payment, language);
    const letter = buildReceiptLetter(callUp, receipt, language, this.settings.CONTACT_EMAIL);
    await this.outbox.queue(tx, { ...letter, to: email });
  }
}
