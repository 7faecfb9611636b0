import { useEffect } from 'react';
import { useApiMutation, useMe } from '@/shared/api';
import { finishIdentityCheck } from '@/shared/api/identity-check';
import { confirmIdentity, requestCode } from '../api/auth-api';

interface IdentityCheck {
  email: string;
  confirm: (code: string) => Promise<void>;
  giveUp: () => void;
}

/** Mails a code at once. Confirming with it lets the request that was refused go again. */
export function useIdentityCheck(): IdentityCheck {
  const email = useMe().email ?? '';
  const { mutate: sendCode } = useApiMutation(requestCode, { refresh: false });
  useEffect(() => sendCode(email), [sendCode, email]);

  return {
    email,
    confirm: (code) => confirmIdentity(code).then(() => finishIdentityCheck(true)),
    giveUp: () => finishIdentityCheck(false),
  };
}
