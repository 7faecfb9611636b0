import { choose, useChoices } from '@/state/choices';
import { useSession, useUserId } from '@/state/session';
import { useAddPasskey, usePasskeys } from './usePasskeys';

interface PasskeyOffer {
  open: boolean;
  accept: () => void;
  accepting: boolean;
  decline: () => void;
}

/** Open after a sign-in by code, to someone with no passkey who has not answered it on this phone. */
export function usePasskeyOffer(): PasskeyOffer {
  const userId = useUserId();
  const cameByCode = useSession(
    (session) => session.status === 'signedIn' && session.by === 'code',
  );
  const answered = useChoices((all) => all[userId]?.passkeyOfferAnswered ?? false);
  const due = cameByCode && !answered;
  const passkeys = usePasskeys({ enabled: due });
  const adding = useAddPasskey();
  const close = (): void => choose(userId, { passkeyOfferAnswered: true });

  return {
    open: due && passkeys.data?.length === 0,
    accept: () => adding.mutate(undefined, { onSuccess: close }),
    accepting: adding.isPending,
    decline: close,
  };
}
