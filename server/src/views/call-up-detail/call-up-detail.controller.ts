import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { CallUpDetailService } from './call-up-detail.service';

@Controller()
export class CallUpDetailController {
  constructor(private readonly detail: CallUpDetailService) {}

  @Serve('callUp')
  read(@Input() { viewer, params, language }: Call<'callUp'>): Promise<Answer<'callUp'>> {
    return this.detail.read(params.id, viewer.id, language);
  }
}
