import type { ReactElement } from 'react';
import { type MenuItem, MenuSheet } from '@/shared/components/layout';
import { useAppNavigation } from '@/shared/navigation';
import { dequeue, sendAgain } from '@/state/outbox';
import { isSent, type Line } from '../hooks/useThread';
import { useChatStrings } from '../strings';

interface LineMenuProps {
  line: Line;
  visible: boolean;
  onClose: () => void;
}

export function LineMenu({ line, ...sheet }: LineMenuProps): ReactElement {
  const t = useChatStrings();
  const navigation = useAppNavigation();

  function items(): MenuItem[] {
    if (isSent(line)) {
      return [
        {
          icon: 'person-outline',
          label: t('menu.profile'),
          onPress: () => navigation.navigate('PublicProfile', { userId: line.senderId }),
        },
        {
          icon: 'flag-outline',
          label: t('menu.report'),
          destructive: true,
          onPress: () => navigation.navigate('Report', { subject: 'message', subjectId: line.id }),
        },
      ];
    }
    const retry: MenuItem = {
      icon: 'refresh',
      label: t('menu.retry'),
      caption: line.refusal,
      onPress: () => sendAgain(line),
    };
    const discard: MenuItem = {
      icon: 'trash-outline',
      label: t('menu.discard'),
      destructive: true,
      onPress: () => dequeue(line),
    };
    return line.refusal ? [retry, discard] : [discard];
  }

  return (
    <MenuSheet
      title={isSent(line) ? line.senderName : t('menu.unsent')}
      items={items()}
      {...sheet}
    />
  );
}
