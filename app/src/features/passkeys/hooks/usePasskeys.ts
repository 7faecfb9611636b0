import type { Passkey } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ApiMutation, useApiMutation } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { addPasskey, passkeysQuery, removePasskey } from '../api/passkeys-api';
import { usePasskeyStrings } from '../strings';

export function usePasskeys({ enabled = true } = {}): UseQueryResult<Passkey[]> {
  return useQuery({ ...passkeysQuery, enabled, select: ({ items }) => items });
}

export function useAddPasskey(): ApiMutation<Passkey> {
  const t = usePasskeyStrings();
  return useApiMutation(addPasskey, {
    refresh: ['listPasskeys'],
    onSuccess: () => showToast('success', t('added')),
  });
}

export function useRemovePasskey(): ApiMutation<void, string> {
  const t = usePasskeyStrings();
  return useApiMutation(removePasskey, {
    refresh: ['listPasskeys'],
    onSuccess: () => showToast('success', t('remove.done')),
  });
}
