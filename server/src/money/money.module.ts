import { Module } from '@nestjs/common';
import { CancellationsModule } from './cancellations/cancellations.module';
import { CheckoutModule } from './checkout/checkout.module';
import { DeparturesModule } from './departures/departures.module';
import { PayoutsModule } from './payouts/payouts.module';
import { RemindersModule } from './reminders/reminders.module';
import { StuckMoneyModule } from './stuck-money/stuck-money.module';

@Module({
  imports: [
    PayoutsModule,
    CheckoutModule,
    CancellationsModule,
    RemindersModule,
    DeparturesModule,
    StuckMoneyModule,
  ],
})
export class MoneyModule {}
