import { Module } from '@nestjs/common';
import { CallUpDetailModule } from './call-up-detail/call-up-detail.module';
import { HistoryModule } from './history/history.module';
import { PublicProfileModule } from './public-profile/public-profile.module';

@Module({ imports: [CallUpDetailModule, HistoryModule, PublicProfileModule] })
export class ViewsModule {}
