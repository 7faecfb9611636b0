import type { ReactElement } from 'react';
import { Button } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useBrowse } from '../hooks/useBrowse';
import { useCommands } from '../hooks/useCommands';
import { getMainAction } from '../main-action';
import { useCallUpStrings } from '../strings/screen';
import type { ActingSectionProps } from './props';

export function MainButton({ callUp, start }: ActingSectionProps): ReactElement {
  const t = useCallUpStrings();
  const { navigate } = useAppNavigation();
  const browse = useBrowse();
  const commands = useCommands(callUp, start);
  const action = getMainAction(callUp);
  const command = action && commands[action];
  const { whyNot } = callUp;

  if (command) {
    return (
      <Button
        label={command.label}
        icon={command.icon}
        variant={command.destructive ? 'secondary' : 'primary'}
        needsConnection={!command.worksOffline}
        disabledReason={action === 'pay' ? whyNot.pay?.message : null}
        onPress={command.onPress}
      />
    );
  }
  if (whyNot.apply?.code === 'sport_not_played')
    return <Button label={t('do.addSport')} onPress={() => navigate('EditProfile')} />;
  return <Button variant="secondary" {...browse} />;
}
