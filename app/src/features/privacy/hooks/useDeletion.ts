import type { DeletionOutlook } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiMutation } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { endSession } from '@/state/session';
import { deleteAccount, deletionOutlookQuery } from '../api/privacy-api';
import { usePrivacyStrings } from '../strings';

export interface Deletion {
  outlook: UseQueryResult<DeletionOutlook>;
  obstacle: 'blockers' | 'remainder' | null;
  remainderCents: number;
  givingUp: boolean;
  setGivingUp: (givingUp: boolean) => void;
  busy: boolean;
  start: () => void;
}

export function useDeletion(): Deletion {
  const t = usePrivacyStrings();
  const outlook = useQuery(deletionOutlookQuery);
  // The sum is kept, not a yes, so that the choice lapses if the balance changes.
  const [givenUpCents, setGivenUpCents] = useState(0);
  const deleting = useApiMutation(deleteAccount, {
    onSuccess: async () => {
      await endSession();
      showToast('success', t('deletion.done'));
    },
  });

  const { blockers = [], remainderCents = 0 } = outlook.data ?? {};
  const givingUp = givenUpCents === remainderCents;
  const undecided = remainderCents > 0 && !givingUp ? 'remainder' : null;
  return {
    outlook,
    obstacle: blockers.length > 0 ? 'blockers' : undecided,
    remainderCents,
    givingUp,
    setGivingUp: (chosen) => setGivenUpCents(chosen ? remainderCents : 0),
    busy: deleting.isPending,
    start: () => deleting.mutate(givenUpCents),
  };
}
