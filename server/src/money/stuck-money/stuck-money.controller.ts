import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { RemediesService } from './remedies.service';
import { StuckMoneyService } from './stuck-money.service';

@Controller()
export class StuckMoneyController {
  constructor(
    private readonly stuck: StuckMoneyService,
    private readonly remedies: RemediesService,
  ) {}

  @Serve('stuckMoney')
  listItems(
    @Input() { viewer, query, language }: Call<'stuckMoney'>,
  ): Promise<Answer<'stuckMoney'>> {
    return this.stuck.listItems(viewer.id, query, language);
  }

  @Serve('settleStuckMoney')
  settle(@Input() { viewer, params, body }: Call<'settleStuckMoney'>): Promise<void> {
    return this.remedies.applyRemedy(params.id, body.action, viewer.id, body.note);
  }
}
