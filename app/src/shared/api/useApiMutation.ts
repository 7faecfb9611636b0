import type { RouteName } from '@reforco/contract';
import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '@/shared/components/feedback/show-toast';
import { ApiError, type ApiErrorCode, errorMessage, isRefusal } from './api-error';
import { refreshQueries } from './queries';

/** As much of a react-hook-form form as it takes to show the server's errors on it. */
interface Form {
  getValues(): object;
  setError(field: string, error: { type: string; message: string }): void;
}

interface MutationOptions<Answer, Input> {
  form?: Form;
  /** Failures that the screen shows itself, so they get no toast. */
  quiet?: true | readonly ApiErrorCode[];
  /** The routes whose answers this changes. By default, all. */
  refresh?: false | readonly RouteName[];
  onSuccess?: (answer: Answer, input: Input) => unknown;
  onError?: (error: Error, input: Input) => unknown;
}

export type ApiMutation<Answer, Input = void> = UseMutationResult<Answer, Error, Input>;

function report(error: Error, form?: Form): void {
  const problems = Object.entries((error instanceof ApiError && error.fields) || {});
  const placed = problems.filter(([field]) => form && field in form.getValues());
  placed.forEach(([field, message]) => form?.setError(field, { type: 'server', message }));
  if (placed.length === 0) showToast('error', problems[0]?.[1] ?? errorMessage(error));
}

/** A refetch pauses when the connection drops, and no button should stay busy for that. */
function refreshWhileOnline(names?: readonly RouteName[]): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      unsubscribe();
      resolve();
    };
    const unsubscribe = onlineManager.subscribe(finish);
    void refreshQueries(names).finally(finish);
  });
}

/** An action on the server. It stays pending until the screen has its result, so a second tap cannot slip in. */
export function useApiMutation<Answer, Input = void>(
  action: (input: Input) => Promise<Answer>,
  { form, quiet = [], refresh, onSuccess, onError }: MutationOptions<Answer, Input> = {},
): ApiMutation<Answer, Input> {
  const changed = refresh === false ? [] : refresh;
  return useMutation({
    mutationFn: (input) => action(input),
    onSuccess: async (answer, input) => {
      await onSuccess?.(answer, input);
      await refreshWhileOnline(changed);
    },
    onError: (error, input) => {
      if (isRefusal(error, 'cancelled', 'signed_out')) return;
      if (quiet !== true && !isRefusal(error, ...quiet)) report(error, form);
      onError?.(error, input);
      // A refusal often means that the screen was out of date, and a lost answer may hide a success.
      void refreshQueries(changed);
    },
  });
}
