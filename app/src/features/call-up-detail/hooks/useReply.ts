import { useApiMutation } from '@/shared/api';
import { haptics } from '@/shared/components/ui';
import { acceptApplication, rejectApplication } from '../api/call-up-api';

const requests = { accepted: acceptApplication, rejected: rejectApplication };
type Reply = keyof typeof requests;

interface Replying {
  send: (reply: Reply) => void;
  /** Shown from the tap until the server's own state takes over, or the request fails. */
  onItsWay: Reply | undefined;
  wasSent: boolean;
}

/** The organizer's reply to one application. */
export function useReply(applicationId: string): Replying {
  const replying = useApiMutation((reply: Reply) => requests[reply](applicationId));
  return {
    send(reply) {
      haptics.tap();
      replying.mutate(reply);
    },
    onItsWay: replying.isPending ? replying.variables : undefined,
    wasSent: !replying.isIdle,
  };
}
