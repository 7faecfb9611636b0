import { type ApiMutation, useApiMutation } from '@/shared/api';
import { openBankPage } from '@/shared/bank-pages';
import { fetchOnboardingLink } from '../api/wallet-api';

/** A link works once, so every tap asks for a new one. */
export function useOnboarding(): ApiMutation<string> {
  return useApiMutation(fetchOnboardingLink, { refresh: ['wallet'], onSuccess: openBankPage });
}
