import { Module } from '@nestjs/common';
import { AgendaModule } from './agenda/agenda.module';
import { CallUpDetailModule } from './call-up-detail/call-up-detail.module';
import { HistoryModule } from './history/history.module';
import { PublicProfileModule } from './public-profile/public-profile.module';
import { StatementModule } from './statement/statement.module';

@Module({
  imports: [AgendaModule, CallUpDetailModule, HistoryModule, PublicProfileModule, StatementModule],
})
export class ViewsModule {}
