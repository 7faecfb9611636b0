import { signInCodeSchema, signInSchema } from '@reforco/contract';
import type { Control } from 'react-hook-form';
import { useApiMutation, useSchemaForm } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { requestCode } from '../api/auth-api';
import { useAuthStrings } from '../strings';

const codeFormSchema = signInSchema.pick({ code: true });

interface CodeEntry {
  control: Control<{ code: string }>;
  submit: () => void;
  /** Sends the code as soon as it is whole, typed or pasted. */
  submitIfWhole: (typed: string) => void;
  submitting: boolean;
  resend: () => void;
  resending: boolean;
}

export function useCodeEntry(email: string, redeem: (code: string) => Promise<void>): CodeEntry {
  const t = useAuthStrings();
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const redemption = useApiMutation(redeem, { form, refresh: false });
  const newCode = useApiMutation(() => requestCode(email), {
    refresh: false,
    onSuccess: () => {
      form.reset();
      showToast('success', t('code.resent'));
    },
  });

  function submit(): void {
    if (!redemption.isPending) void form.handleSubmit(({ code }) => redemption.mutate(code))();
  }

  return {
    control: form.control,
    submit,
    submitIfWhole: (typed) => signInCodeSchema.safeParse(typed).success && submit(),
    submitting: redemption.isPending,
    resend: newCode.mutate,
    resending: newCode.isPending,
  };
}
