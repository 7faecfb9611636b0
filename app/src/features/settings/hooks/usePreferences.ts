import type { Preferences } from '@reforco/contract';
import { useMutation } from '@tanstack/react-query';
import { errorMessage, isRefusal, rememberMe, useMe } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { savePreferences } from '../api/settings-api';

type Change = (changes: Partial<Preferences>) => void;

/** A switch moves at once, and moves back if saving fails. Quick changes are saved in order. */
export function usePreferences(): [Preferences, Change] {
  const me = useMe();
  const saving = useMutation({
    mutationFn: savePreferences,
    scope: { id: 'preferences' },
    onSuccess: rememberMe,
    onError: (error) => {
      if (!isRefusal(error, 'cancelled', 'signed_out')) showToast('error', errorMessage(error));
    },
  });
  const unsaved = saving.isPending ? saving.variables : {};
  return [{ ...me, ...unsaved }, (changes) => saving.mutate({ ...unsaved, ...changes })];
}
