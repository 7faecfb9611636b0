import { openBrowserAsync } from 'expo-web-browser';
import { useApiMutation } from '@/shared/api';
import { fetchOperator } from '../api/auth-api';

type LegalPage = 'terms' | 'privacy';

export function useOpenLegalPage(): (page: LegalPage) => void {
  return useApiMutation(async (page: LegalPage) => (await fetchOperator())[`${page}Url`], {
    refresh: false,
    onSuccess: (address) => openBrowserAsync(address),
  }).mutate;
}
