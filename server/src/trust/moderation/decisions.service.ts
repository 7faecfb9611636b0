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

  async resolveReport(
    reportId: string,
    adminId: string,
    { action, note }: ReportDecision,
    language: Language,
  ): Promise<void> {
    const report = await readReport(this.db, reportId, language);
    enforceRule(whyNotModerate(report, action, adminId));
    const logEntry = { adminId, userId: report.reportedId, reportId, note };
    switch (action) {
      case 'dismiss':
        return this.dismissReport(report, logEntry);
      case 'hide':
        return this.hideSubject(report, logEntry);
      case 'suspend':
        return this.suspendAuthor(report, logEntry);
    }
  }

  private dismissReport(report: ReportFile, logEntry: LogEntry): Promise<void> {
    return this.db.transaction(async (tx) => {
      await this.reports.closeReport(tx, report, { includeSameSubject: false });
      await this.log.add(tx, 'dismiss', logEntry);
    });
  }

  private hideSubject(report: ReportFile, logEntry: LogEntry): Promise<void> {
    return this.db.transaction(async (tx) => {
      await this.subjects.hide(tx, report);
      // For a user only the photo is removed, and their other reports may concern conduct.
      await this.reports.closeReport(tx, report, { includeSameSubject: report.subject !== 'user' });
      await this.log.add(tx, 'hide', logEntry);
      await this.notifications.notify(tx, [report.reportedId], 'content_hidden');
    });
  }

  /** Uses two transactions, because hiding and suspending each start the lock order anew. */
  private async suspendAuthor(report: ReportFile, logEntry: LogEntry): Promise<void> {
    if (report.stillShows)
      await this.db.transaction(async (tx) => {
        await this.subjects.hide(tx, report);
        await this.log.add(tx, 'hide', logEntry);
      });
    await this.db.transaction(async (tx) => {
      await this.suspensions.suspend(tx, logEntry);
      await this.reports.closeReport(tx, report, { includeSameSubject: true });
    });
  }
}
