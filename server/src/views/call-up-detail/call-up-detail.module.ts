import { Module } from '@nestjs/common';
import { CallUpDetailController } from './call-up-detail.controller';
import { CallUpDetailService } from './call-up-detail.service';

@Module({ controllers: [CallUpDetailController], providers: [CallUpDetailService] })
export class CallUpDetailModule {}
