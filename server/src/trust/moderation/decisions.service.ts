import { Injectable } from '@nestjs/common';
import type { Language, ReportDecision } from '@reforco/contract';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { Database } from '../../platform/database/database';
import { enforceRule } from '../../platform/http/refusal';
import { type LogEntry, ModerationLog } from './moderation-log';
import { readReport, type ReportFile } from './reports.queries';
import { whyNotModerate } from './reports.rules';
import { ReportsService } from './reports.service';
import { SubjectsService } from './subjects.service';
import { SuspensionsService } from './suspensions.service';

/** Carries out what support decides about a report. */
@Injectable()
export class DecisionsService {
  constructor(
    private readonly db: Database,
    private readonly log: ModerationLog,
    private readonly reports: ReportsService,
    private readonly subjects: SubjectsService,
    private readonly suspensions: SuspensionsService,
    private readonly notifications: NotificationsService,
  ) {}

  async decide(
    reportId: string,
    adminId: string,
    { action, note }: ReportDecision,
    language: Language,
  ): Promise<void> {
    const report = await readReport(this.db, reportId, language);
    enforceRule(whyNotModerate(report, action, adminId));
    await this[action](report, { adminId, userId: report.reportedId, reportId, note });
  }

  private dismiss(report: ReportFile, entry: LogEntry): Promise<void> {
    return this.db.transaction(async (tx) => {
      await this.reports.close(tx, report, { upheld: false });
      await this.log.add(tx, 'dismiss', entry);
    });
  }

  private hide(report: ReportFile, entry: LogEntry): Promise<void> {
    return this.db.transaction(async (tx) => {
      await this.subjects.hide(tx, report);
      await this.reports.close(tx, report, { upheld: true });
      await this.log.add(tx, 'hide', entry);
      await this.notifications.notify(tx, [report.reportedId], 'content_hidden');
    });
  }

  /** Hiding and suspending each start at the top of the lock order, hence two transactions. */
  private async suspend(report: ReportFile, entry: LogEntry): Promise<void> {
    if (report.stillShows)
      await this.db.transaction(async (tx) => {
        await this.subjects.hide(tx, report);
        await this.log.add(tx, 'hide', entry);
      });
    await this.db.transaction(async (tx) => {
      await this.suspensions.suspend(tx, entry);
      await this.reports.close(tx, report, { upheld: true });
    });
  }
}
