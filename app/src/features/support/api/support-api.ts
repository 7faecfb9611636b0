import type { Dispute, Remedy, ReportDecision, Ruling } from '@reforco/contract';
import {
  api,
  fleeting,
  type PagedQuery,
  pagedQuery,
  type RouteQuery,
  routeQuery,
} from '@/shared/api';

export const disputesQuery = pagedQuery('openDisputes');
export const stuckMoneyQuery = pagedQuery('stuckMoney');
export const reportsQuery = pagedQuery('openReports');
export const suspensionsQuery = pagedQuery('suspensions');

export function disputeQuery(id: string): RouteQuery<'disputeCase'> {
  return routeQuery('disputeCase', { params: { id } });
}

/** Other people's chat is not stored on the phone. */
export function threadQuery(callUpId: string): PagedQuery<'messages'> {
  return {
    ...pagedQuery('messages', { params: { id: callUpId }, query: { limit: 50 } }),
    ...fleeting,
  };
}

export function resolveDispute(id: string, body: Ruling): Promise<Dispute> {
  return api('resolveDispute', { params: { id }, body });
}

export function settleStuckMoney(
  id: string,
  action: Remedy,
  note: string | null,
): Promise<unknown> {
  return api('settleStuckMoney', { params: { id }, body: { action, note } });
}

export function resolveReport(id: string, body: ReportDecision): Promise<void> {
  return api('resolveReport', { params: { id }, body });
}

export function reinstate(userId: string, note: string | null): Promise<void> {
  return api('reinstate', { params: { userId }, body: { note } });
}
