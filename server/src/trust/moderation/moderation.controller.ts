import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { Submissions } from '../../platform/http/submissions';
import { DecisionsService } from './decisions.service';
import type { ReportRow } from './moderation.tables';
import { ReportsService } from './reports.service';
import { SuspensionsService } from './suspensions.service';

@Controller()
export class ModerationController {
  constructor(
    private readonly submissions: Submissions,
    private readonly reports: ReportsService,
    private readonly decisions: DecisionsService,
    private readonly suspensions: SuspensionsService,
  ) {}

  @Serve('report')
  async report(@Input() { viewer, body, submission }: Call<'report'>): Promise<ReportRow> {
    const id = await this.submissions.createOnce(submission, (tx) =>
      this.reports.file(tx, viewer.id, body),
    );
    return this.reports.get(id);
  }

  @Serve('openReports')
  waiting(
    @Input() { viewer, query, language }: Call<'openReports'>,
  ): Promise<Answer<'openReports'>> {
    return this.reports.waiting(viewer.id, query, language);
  }

  @Serve('resolveReport')
  resolve(@Input() { viewer, params, body, language }: Call<'resolveReport'>): Promise<void> {
    return this.decisions.resolveReport(params.id, viewer.id, body, language);
  }

  @Serve('suspensions')
  suspended(@Input() { query, language }: Call<'suspensions'>): Promise<Answer<'suspensions'>> {
    return this.suspensions.inForce(query, language);
  }

  @Serve('reinstate')
  reinstate(@Input() { viewer, params, body }: Call<'reinstate'>): Promise<void> {
    return this.suspensions.reinstate({
      adminId: viewer.id,
      userId: params.userId,
      note: body.note,
    });
  }
}
