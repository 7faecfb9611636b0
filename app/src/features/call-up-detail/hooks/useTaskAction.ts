import { type ApiMutation, useApiMutation } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { haptics } from '@/shared/components/ui';

type Options<Answer, Input> = Parameters<typeof useApiMutation<Answer, Input>>[1] & {
  doneText: string;
  onDone: (answer: Answer) => void;
};

export interface TaskAction<Answer, Input> {
  run: (input: Input) => void;
  busy: boolean;
  mutation: ApiMutation<Answer, Input>;
}

/** A sheet's request. It is done once the screen beneath the sheet shows the result. */
export function useTaskAction<Answer, Input = void>(
  action: (input: Input) => Promise<Answer>,
  { doneText, onDone, ...options }: Options<Answer, Input>,
): TaskAction<Answer, Input> {
  const mutation = useApiMutation(action, options);

  function onSuccess(answer: Answer): void {
    haptics.success();
    showToast('success', doneText);
    onDone(answer);
  }

  return {
    run: (input) => mutation.mutate(input, { onSuccess }),
    busy: mutation.isPending || mutation.isSuccess,
    mutation,
  };
}
