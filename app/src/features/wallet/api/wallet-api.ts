import type { WalletTxn } from '@reforco/contract';
import { api, type PagedQuery, pagedQuery, type RouteQuery, routeQuery } from '@/shared/api';

export const walletQuery: RouteQuery<'wallet'> = routeQuery('wallet');

export const transactionsQuery: PagedQuery<'walletTransactions'> = pagedQuery('walletTransactions');

export async function fetchOnboardingLink(): Promise<string> {
  return (await api('startPayoutOnboarding')).url;
}

export function requestPayout(amountCents: number): Promise<WalletTxn> {
  return api('withdraw', { body: { amountCents } });
}
