import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { Submissions } from '../../platform/http/submissions';
import { CasesService } from './cases.service';
import { DisputesService } from './disputes.service';
import type { DisputeRow } from './disputes.tables';

@Controller()
export class DisputesController {
  constructor(
    private readonly submissions: Submissions,
    private readonly disputes: DisputesService,
    private readonly cases: CasesService,
  ) {}

  @Serve('openDispute')
  async open(
    @Input() { viewer, params, body, submission }: Call<'openDispute'>,
  ): Promise<DisputeRow> {
    const id = await this.submissions.createOnce(submission, (tx) =>
      this.disputes.open(tx, params.id, viewer.id, body.reason),
    );
    return this.disputes.get(id);
  }

  @Serve('answerDispute')
  answer(@Input() { viewer, params, body }: Call<'answerDispute'>): Promise<DisputeRow> {
    return this.disputes.answer(params.id, viewer.id, body.answer);
  }

  @Serve('openDisputes')
  waiting(
    @Input() { viewer, query, language }: Call<'openDisputes'>,
  ): Promise<Answer<'openDisputes'>> {
    return this.cases.waiting(viewer.id, query, language);
  }

  @Serve('disputeCase')
  read(@Input() { viewer, params, language }: Call<'disputeCase'>): Promise<Answer<'disputeCase'>> {
    return this.cases.read(params.id, viewer.id, language);
  }

  @Serve('resolveDispute')
  resolve(@Input() { viewer, params, body }: Call<'resolveDispute'>): Promise<DisputeRow> {
    return this.disputes.resolve(params.id, viewer.id, body);
  }
}
