import { Controller } from '@nestjs/common';
import type { ApplicationRow } from '../../matching/applications/applications.tables';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { CancellationsService } from './cancellations.service';

@Controller()
export class CancellationsController {
  constructor(private readonly cancellations: CancellationsService) {}

  @Serve('cancelCallUp')
  cancel(@Input() { viewer, params, body }: Call<'cancelCallUp'>): Promise<CallUpRow> {
    return this.cancellations.cancel(params.id, viewer.id, body.seenRefundCents);
  }

  @Serve('withdrawApplication')
  leave(@Input() { viewer, params, body }: Call<'withdrawApplication'>): Promise<ApplicationRow> {
    return this.cancellations.leave(params.id, viewer.id, body.seenState);
  }
}
