import type { ReportAction } from '@reforco/contract';
import type { Objection } from '../../platform/http/refusal';
import type { ReportFile } from './reports.queries';

export function whyNotModerate(
  report: ReportFile,
  action: ReportAction,
  adminId: string,
): Objection {
  const parties = [report.reporterId, report.reportedId, report.reviewedId];
  if (parties.includes(adminId)) return 'own_case';
  if (report.closedAt) return 'report_closed';
  if (action === 'hide' && !report.stillShows) return 'nothing_to_hide';
  return action === 'suspend' && !report.reportedIsActive ? 'account_inactive' : undefined;
}
