import type { NewReport } from '@reforco/contract';
import { api, pagedQuery } from '@/shared/api';

export const blockedPeopleQuery = pagedQuery('blockedPeople');

export function block(userId: string): Promise<void> {
  return api('block', { params: { userId } });
}

export function unblock(userId: string): Promise<void> {
  return api('unblock', { params: { userId } });
}

export async function sendReport(body: NewReport): Promise<void> {
  await api('report', { body });
}
