import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { Submissions } from '../../platform/http/submissions';
import { CallUpsService } from '../call-ups/call-ups.service';
import type { CallUpRow } from '../call-ups/call-ups.tables';
import { PublishingService } from './publishing.service';

@Controller()
export class PublishingController {
  constructor(
    private readonly publishing: PublishingService,
    private readonly callUps: CallUpsService,
    private readonly submissions: Submissions,
  ) {}

  @Serve('publishCallUp')
  async publish(@Input() { viewer, body, submission }: Call<'publishCallUp'>): Promise<CallUpRow> {
    const id = await this.submissions.createOnce(submission, (tx) =>
      this.publishing.publish(tx, viewer.id, body),
    );
    return this.callUps.get(id);
  }

  @Serve('findReplacement')
  async findReplacement(
    @Input() { viewer, params, submission }: Call<'findReplacement'>,
  ): Promise<CallUpRow> {
    const id = await this.submissions.createOnce(submission, (tx) =>
      this.publishing.findReplacement(tx, params.id, viewer.id),
    );
    return this.callUps.get(id);
  }

  @Serve('recentVenues')
  async recentVenues(@Input() { viewer }: Call<'recentVenues'>): Promise<Answer<'recentVenues'>> {
    return { items: await this.callUps.recentVenues(viewer.id), nextCursor: null };
  }

  @Serve('raisePay')
  raisePay(@Input() { viewer, params, body }: Call<'raisePay'>): Promise<CallUpRow> {
    return this.publishing.raisePay(params.id, viewer.id, body.payCents);
  }
}
