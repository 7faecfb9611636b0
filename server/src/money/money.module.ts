import { Module } from '@nestjs/common';
import { CancellationsModule } from './cancellations/cancellations.module';
import { CheckoutModule } from './checkout/checkout.module';
import { DeparturesModule } from './departures/departures.module';
import { PayoutsModule } from './payouts/payouts.module';

@Module({ imports: [PayoutsModule, CheckoutModule, CancellationsModule, DeparturesModule] })
export class MoneyModule {}
