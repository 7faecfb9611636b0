import { Injectable } from '@nestjs/common';
import type { Language, ReportDecision } from '@reforco/contract';
import { enforce } from '../../matching/call-ups/call-ups.rules';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { Clock } from '../../platform/clock';
import { Database, type Transaction } from '../../platform/database/database';
import { type LogEntry, moderationLog, type ReportRow } from './moderation.tables';
import { readReport } from './reports.queries';
import { whyNotModerate } from './reports.rules';
import { ReportsService } from './reports.service';
import { SubjectsService } from './subjects.service';
import { SuspensionsService } from './suspensions.service';

/** Carries out what support decides about a report. */
@Injectable()
export class DecisionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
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
    enforce(whyNotModerate(report, action, adminId));
    const entry = { adminId, userId: report.reportedId, reportId, note };

    // Hiding and suspending each start at the top of the lock order, so they cannot share a transaction.
    if (action === 'suspend' && report.stillShows)
      await this.db.transaction((tx) => this.hide(tx, report, entry));

    await this.db.transaction(async (tx) => {
      if (action === 'dismiss') await this.log(tx, 'dismiss', entry);
      if (action === 'hide') await this.hide(tx, report, entry);
      if (action === 'suspend') await this.suspensions.suspend(tx, entry);
      await this.reports.close(tx, report, { upheld: action !== 'dismiss' });
    });
  }

  private async hide(tx: Transaction, report: ReportRow, entry: LogEntry): Promise<void> {
    await this.subjects.hide(tx, report);
    await this.log(tx, 'hide', entry);
    await this.notifications.notify(tx, [report.reportedId], 'content_hidden');
  }

  private async log(tx: Transaction, action: 'dismiss' | 'hide', entry: LogEntry): Promise<void> {
    await tx.insert(moderationLog).values({ ...entry, action, createdAt: this.clock.now() });
  }
}
