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
  submitDeletion: () => void;
}

export function useDeletion({ onError }: { onError: () => void }): Deletion {
  const t = usePrivacyStrings();
  const outlook = useQuery(deletionOutlookQuery);
  // An amount rather than a boolean, so that a change of balance invalidates the consent.
  const [givenUpCents, setGivenUpCents] = useState(0);
  const deleteMutation = useApiMutation(deleteAccount, {
    onError,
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
    busy: deleteMutation.isPending,
    submitDeletion: () => deleteMutation.mutate(givenUpCents),
  };
}
