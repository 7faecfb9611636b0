import { type ApiMutation, useApiMutation } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { settleStuckMoney } from '../api/support-api';

/** Re-reads the state of a pending stuck-money item from the payment provider. */
export function useProviderCheck(itemId: string, successText: string): ApiMutation<unknown> {
  return useApiMutation(() => settleStuckMoney(itemId, 'ask_again', null), {
    onSuccess: () => showToast('success', successText),
  });
}
