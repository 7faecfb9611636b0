import { Controller } from '@nestjs/common';
import { Database } from '../../platform/database/database';
import { type Call, Input } from '../../platform/http/call';
import { Refusal } from '../../platform/http/refusal';
import { Serve } from '../../platform/http/serve';
import { PaymentsService, type Receipt } from './payments.service';

@Controller()
export class PaymentsController {
  constructor(
    private readonly db: Database,
    private readonly payments: PaymentsService,
  ) {}

  @Serve('payment')
  async payment(@Input() { viewer, params, language }: Call<'payment'>): Promise<Receipt> {
    const payment = await this.payments.get(params.id);
    if (payment.organizerId !== viewer.id) throw new Refusal('forbidden');
    return this.payments.receiptFor(this.db, payment, language);
  }
}
