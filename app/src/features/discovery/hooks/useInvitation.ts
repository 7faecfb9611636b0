import type { ApplicationState, CallUp, CallUpDetail, Page, Person } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createCallUpQuery, useApiMutation } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { invitationsQuery, invite, openCallUpsQuery } from '../api/discovery-api';
import { useDiscoveryStrings } from '../strings';

export function useOpenCallUps(): UseQueryResult<Page<CallUp>> {
  return useQuery(openCallUpsQuery);
}

export function useCallUp(id: string): UseQueryResult<CallUpDetail> {
  return useQuery(createCallUpQuery(id));
}

interface Invitation {
  /** Where the athlete already stands in the call-up. Null while they can be invited. */
  standing: ApplicationState | 'invited' | null;
  busy: boolean;
  send: () => void;
}

export function useInvitation(callUpId: string, athlete: Person): Invitation {
  const t = useDiscoveryStrings();
  const isTheirs = ({ athleteId }: { athleteId: string }): boolean => athleteId === athlete.id;
  const applied = useCallUp(callUpId).data?.applications.find(isTheirs)?.state;
  const invited = useQuery(invitationsQuery(callUpId)).data?.items.some(isTheirs);
  const { mutate, isPending } = useApiMutation(() => invite(callUpId, athlete.id), {
    refresh: ['invitations'],
    onSuccess: () =>
      showToast('success', t('invite.sent', { name: athlete.displayName }), {
        detail: t('invite.next'),
      }),
  });
  const beforeApplying = invited ? 'invited' : null;
  return {
    standing: applied && applied !== 'withdrawn' ? applied : beforeApplying,
    busy: isPending,
    send: () => mutate(),
  };
}
