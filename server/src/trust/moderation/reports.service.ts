import { Injectable } from '@nestjs/common';
import {
  callUpTitle,
  type Language,
  type NewReport,
  type PageQuery,
  reportActions,
} from '@reforco/contract';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Transaction } from '../../platform/database/database';
import { found, Refusal } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { type ReportRow, reports } from './moderation.tables';
import { readOpenReports } from './reports.queries';
import { whyNotModerate } from './reports.rules';
import { SubjectsService } from './subjects.service';

const isOpen = isNull(reports.closedAt);

@Injectable()
export class ReportsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly subjects: SubjectsService,
  ) {}

  get(id: string): Promise<ReportRow> {
    return this.db.select().from(reports).where(eq(reports.id, id)).then(found);
  }

  /** Gives the report's id. Reporting a thing again updates the report that is still open. */
  async file(tx: Transaction, reporterId: string, sent: NewReport): Promise<string> {
    const reportedId = await this.subjects.authorOf(tx, sent, reporterId);
    if (reportedId === reporterId) throw new Refusal('not_oneself');
    const pair = await this.users.lock(tx, [reporterId, reportedId]);
    if (pair.some(({ id, deletedAt }) => id === reporterId && deletedAt))
      throw new Refusal('signed_out');
    const { id } = await tx
      .insert(reports)
      .values({ ...sent, reporterId, reportedId, createdAt: this.clock.now() })
      .onConflictDoUpdate({
        target: [reports.subjectId, reports.reporterId],
        targetWhere: isOpen,
        set: { reason: sent.reason, details: sent.details ?? undefined },
      })
      .returning({ id: reports.id })
      .then(onlyRow);
    return id;
  }

  async waiting(
    adminId: string,
    page: PageQuery,
    language: Language,
  ): Promise<Answer<'openReports'>> {
    const { items, nextCursor } = await readOpenReports(this.db, page, language);
    return {
      items: items.map((report) => ({
        ...report,
        content: report.callUp
          ? `${callUpTitle(report.callUp, language)}\n${report.content}`
          : report.content,
        actions: reportActions.filter((action) => !whyNotModerate(report, action, adminId)),
      })),
      nextCursor,
    };
  }

  /** Throws `report_closed` if a concurrent request has already closed `report`. */
  async closeReport(
    tx: Transaction,
    report: ReportRow,
    { includeSameSubject }: { includeSameSubject: boolean },
  ): Promise<void> {
    const isIncluded = includeSameSubject
      ? eq(reports.subjectId, report.subjectId)
      : eq(reports.id, report.id);
    const closedReports = await tx
      .update(reports)
      .set({ closedAt: this.clock.now() })
      .where(and(isOpen, isIncluded))
      .returning({ id: reports.id });
    if (!closedReports.some(({ id }) => id === report.id)) throw new Refusal('report_closed');
  }

  /** A deleted person's reviews stay, so reports of those stay open. */
  async erase(tx: Transaction, userId: string): Promise<void> {
    const isAgainstThem = eq(reports.reportedId, userId);
    await tx
      .update(reports)
      .set({ details: null })
      .where(or(eq(reports.reporterId, userId), isAgainstThem));
    await tx
      .update(reports)
      .set({ closedAt: this.clock.now() })
      .where(and(isOpen, isAgainstThem, ne(reports.subject, 'review')));
  }
}
