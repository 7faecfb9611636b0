import { api, fleeting, routeQuery } from '@/shared/api';

export const deletionOutlookQuery = { ...routeQuery('deletionOutlook'), ...fleeting, staleTime: 0 };

export const dataFile = { route: 'exportData', fileName: 'reforco.json' } as const;

export function deleteAccount(giveUpCents: number): Promise<void> {
  return api('deleteAccount', { query: { giveUpCents } });
}
