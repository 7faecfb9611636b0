import type { ReactElement } from 'react';
import { useOnline } from '@/shared/api';
import { useCommonStrings } from '@/shared/components/strings';
import { Row, RowGroup } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { type Command, useCommands } from '../hooks/useCommands';
import { getMainAction } from '../main-action';
import { useCallUpStrings } from '../strings/screen';
import type { ActingSectionProps } from './props';

const inOrder = ['invite', 'raise', 'calendar', 'repeat', 'report', 'withdraw', 'cancel'] as const;

interface Option extends Command {
  disabledReason?: string;
}

function OptionRow({ label, detail, worksOffline, disabledReason, ...row }: Option): ReactElement {
  const common = useCommonStrings();
  const online = useOnline();
  const reason = online || worksOffline ? disabledReason : common('offline.reason');
  return <Row title={label} detail={reason ?? detail} disabled={Boolean(reason)} {...row} />;
}

/** All that the viewer can do besides the main action. */
export function Options({ callUp, start }: ActingSectionProps): ReactElement | null {
  const t = useCallUpStrings();
  const navigation = useAppNavigation();
  const commands = useCommands(callUp, start);
  const { actions, whyNot, replacesId } = callUp;
  const mainAction = getMainAction(callUp);

  const options = inOrder.flatMap((action): Option[] => {
    const command = commands[action];
    if (!command || action === mainAction) return [];
    if (actions.includes(action)) return [command];
    // An organizer who is still recruiting would look for it, so it stays with its reason.
    const isMissed = action === 'raise' && actions.includes('invite');
    return isMissed ? [{ ...command, disabledReason: whyNot.raise?.message }] : [];
  });
  if (replacesId && actions.includes('repeat')) {
    options.unshift({
      label: t('do.original'),
      icon: 'link-outline',
      worksOffline: true,
      onPress: () => navigation.push('CallUp', { id: replacesId }),
    });
  }

  if (options.length === 0) return null;
  return (
    <RowGroup title={t('options')}>
      {options.map((option) => (
        <OptionRow key={option.label} {...option} />
      ))}
    </RowGroup>
  );
}
