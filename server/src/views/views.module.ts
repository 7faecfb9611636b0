import { Module } from '@nestjs/common';
import { CallUpDetailModule } from './call-up-detail/call-up-detail.module';

@Module({ imports: [CallUpDetailModule] })
export class ViewsModule {}
