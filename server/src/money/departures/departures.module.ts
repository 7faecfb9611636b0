import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../../matching/applications/applications.module';
import { CallUpsModule } from '../../matching/call-ups/call-ups.module';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { UsersModule } from '../../people/users/users.module';
import { LedgerModule } from '../ledger/ledger.module';
import { PayoutsModule } from '../payouts/payouts.module';
import { DeparturesService } from './departures.service';

@Module({
  imports: [
    UsersModule,
    NotificationsModule,
    CallUpsModule,
    ApplicationsModule,
    LedgerModule,
    PayoutsModule,
  ],
  providers: [DeparturesService],
  exports: [DeparturesService],
})
export class DeparturesModule {}
