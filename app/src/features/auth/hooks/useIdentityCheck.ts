import { useEffect } from 'react';
import { useApiMutation, useMe } from '@/shared/api';
import { finishIdentityCheck, useIdentityCheckDue } from '@/shared/api/identity-check';
import { confirmIdentity, requestCode } from '../api/auth-api';

export interface IdentityCheckState {
  isPending: boolean;
  email: string;
  submitCode: (code: string) => Promise<void>;
  cancelCheck: () => void;
}

/** Requests a code when an identity check starts. A valid code retries the rejected request. */
export function useIdentityCheck(): IdentityCheckState {
  const isPending = useIdentityCheckDue();
  const email = useMe().email ?? '';
  const { mutate: sendCode } = useApiMutation(requestCode, { refresh: false });
  useEffect(() => {
    if (isPending) sendCode(email);
  }, [isPending, sendCode, email]);

  return {
    isPending,
    email,
    submitCode: (code) => confirmIdentity(code).then(() => finishIdentityCheck(true)),
    cancelCheck: () => finishIdentityCheck(false),
  };
}
