import { useEffect, useEffectEvent } from 'react';
import { type ApiMutation, isRefusal, useApiMutation } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { haptics } from '@/shared/components/ui';

type Options<Answer, Input> = Parameters<typeof useApiMutation<Answer, Input>>[1] & {
  doneText: string;
  onDone: (answer: Answer) => void;
  /** The result, once the refetched call-up contains it. Replaces a response that was lost. */
  refetchedResult?: NoInfer<Answer>;
};

export interface TaskAction<Answer, Input> {
  run: (input: Input) => void;
  busy: boolean;
  mutation: ApiMutation<Answer, Input>;
}

/** A sheet's request. It is done once the screen beneath the sheet shows the result. */
export function useTaskAction<Answer, Input = void>(
  action: (input: Input) => Promise<Answer>,
  { doneText, onDone, refetchedResult, ...options }: Options<Answer, Input>,
): TaskAction<Answer, Input> {
  const mutation = useApiMutation(action, options);

  function onSuccess(answer: Answer): void {
    haptics.success();
    showToast('success', doneText);
    onDone(answer);
  }

  const isRecovered = refetchedResult !== undefined && isRefusal(mutation.error, 'unreachable');
  const onRecovered = useEffectEvent(() => refetchedResult && onSuccess(refetchedResult));
  useEffect(() => {
    if (isRecovered) onRecovered();
  }, [isRecovered]);

  return {
    run: (input) => mutation.mutate(input, { onSuccess }),
    busy: mutation.isPending || mutation.isSuccess,
    mutation,
  };
}
