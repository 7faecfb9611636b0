import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { Submissions } from '../../platform/http/submissions';
import { ApplicationsService } from './applications.service';
import type { ApplicationRow } from './applications.tables';
import { ApplyingService } from './applying.service';

@Controller()
export class ApplicationsController {
  constructor(
    private readonly applying: ApplyingService,
    private readonly applications: ApplicationsService,
    private readonly submissions: Submissions,
  ) {}

  @Serve('apply')
  async apply(
    @Input() { viewer, params, body, submission }: Call<'apply'>,
  ): Promise<ApplicationRow> {
    const id = await this.submissions.createOnce(submission, (tx) =>
      this.applying.apply(tx, params.id, viewer.id, body.message),
    );
    return this.applications.get(id);
  }

  @Serve('acceptApplication')
  async accept(@Input() { viewer, params }: Call<'acceptApplication'>): Promise<ApplicationRow> {
    return (await this.applications.accept(params.id, viewer.id)).application;
  }

  @Serve('rejectApplication')
  async reject(@Input() { viewer, params }: Call<'rejectApplication'>): Promise<ApplicationRow> {
    return (await this.applications.reject(params.id, viewer.id)).application;
  }
}
