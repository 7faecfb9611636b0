import { Controller } from '@nestjs/common';
import { Database } from '../../platform/database/database';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { PaymentsService, type Receipt } from '../payments/payments.service';
import { CheckoutService } from './checkout.service';

@Controller()
export class CheckoutController {
  constructor(
    private readonly db: Database,
    private readonly checkout: CheckoutService,
    private readonly payments: PaymentsService,
  ) {}

  @Serve('pay')
  async pay(@Input() { viewer, body, submission, language }: Call<'pay'>): Promise<Receipt> {
    const payment = await this.checkout.pay(viewer.id, body, submission);
    return this.payments.receiptFor(this.db, payment, language);
  }
}
