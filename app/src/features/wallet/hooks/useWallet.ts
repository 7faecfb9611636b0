import type { Wallet } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { closeBankPage } from '@/shared/bank-pages';
import { walletQuery } from '../api/wallet-api';

/** Also brings the user back from onboarding, once the provider has verified an account. */
export function useWallet(): UseQueryResult<Wallet> {
  const wallet = useQuery(walletQuery);
  const { state, lastDigits } = wallet.data?.payoutAccount ?? {};
  useEffect(() => {
    if (state === 'ready') closeBankPage();
  }, [state, lastDigits]);
  return wallet;
}
