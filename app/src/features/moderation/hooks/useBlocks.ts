import type { Page, Person } from '@reforco/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { type ApiMutation, useApiMutation } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { block, blockedPeopleQuery, unblock } from '../api/moderation-api';
import { useModerationStrings } from '../strings';

export function useBlockedPeople(): UseInfiniteQueryResult<InfiniteData<Page<Person>>> {
  return useInfiniteQuery(blockedPeopleQuery);
}

export function useBlock(userId: string, onBlocked: () => void): ApiMutation<void> {
  const t = useModerationStrings();
  return useApiMutation(() => block(userId), {
    onSuccess: () => {
      showToast('success', t('block.done'));
      onBlocked();
    },
  });
}

export function useUnblock({ id, displayName }: Person): ApiMutation<void> {
  const t = useModerationStrings();
  return useApiMutation(() => unblock(id), {
    onSuccess: () => showToast('success', t('blocked.undone', { name: displayName })),
  });
}
