import type { Person } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps, StatusPill } from '@/shared/components/ui';
import { useInvitation } from '../hooks/useInvitation';
import { useDiscoveryStrings } from '../strings';

interface InviteButtonProps extends Pick<ButtonProps, 'onPress' | 'busy' | 'needsConnection'> {
  athlete: Person;
}

export function InviteButton({ athlete, ...button }: InviteButtonProps): ReactElement {
  const t = useDiscoveryStrings();
  return (
    <Button
      label={t('invite.action')}
      aria-label={t('invite.named', { name: athlete.displayName })}
      icon="paper-plane-outline"
      variant="tinted"
      size="small"
      {...button}
    />
  );
}

/** Invites with one tap, and then follows the athlete's answer. */
export function InviteToCallUp({
  callUpId,
  athlete,
}: {
  callUpId: string;
  athlete: Person;
}): ReactElement {
  const { standing, busy, send } = useInvitation(callUpId, athlete);
  if (!standing)
    return <InviteButton athlete={athlete} needsConnection busy={busy} onPress={send} />;
  return (
    <View className="min-h-11 justify-center">
      <StatusPill state={standing} />
    </View>
  );
}
