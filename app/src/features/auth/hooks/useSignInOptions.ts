import { codeRequestSchema } from '@reforco/contract';
import type { Control } from 'react-hook-form';
import { useApiMutation, useSchemaForm } from '@/shared/api';
import { requestCode, signInWithPasskey } from '../api/auth-api';

interface SignInOptions {
  control: Control<{ email: string }>;
  sendCode: () => void;
  sendingCode: boolean;
  tryPasskey: () => void;
  tryingPasskey: boolean;
}

export function useSignInOptions(
  email: string,
  onCodeSent: (email: string) => void,
): SignInOptions {
  const form = useSchemaForm(codeRequestSchema, { email });
  const code = useApiMutation(requestCode, {
    form,
    refresh: false,
    onSuccess: (_, address) => onCodeSent(address),
  });
  const passkey = useApiMutation(signInWithPasskey, { refresh: false });

  return {
    control: form.control,
    sendCode: () => void form.handleSubmit((typed) => code.isPending || code.mutate(typed.email))(),
    sendingCode: code.isPending,
    tryPasskey: passkey.mutate,
    tryingPasskey: passkey.isPending,
  };
}
