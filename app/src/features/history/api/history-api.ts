import type { Role } from '@reforco/contract';
import { type PagedQuery, pagedQuery } from '@/shared/api';

export function historyQuery(role: Role | undefined): PagedQuery<'history'> {
  return pagedQuery('history', { query: { role } });
}
