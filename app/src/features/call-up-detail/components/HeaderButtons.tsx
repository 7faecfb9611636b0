import type { ReactElement } from 'react';
import { useCommonStrings } from '@/shared/components/strings';
import { IconButton } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useHandOffs } from '../hooks/useHandOffs';
import { useCallUpStrings } from '../strings/screen';
import type { SectionProps } from './props';

export function HeaderButtons({ callUp }: SectionProps): ReactElement {
  const t = useCallUpStrings();
  const common = useCommonStrings();
  const { navigate } = useAppNavigation();
  const { share } = useHandOffs(callUp);
  const { actions, unreadMessages: count } = callUp;
  return (
    <>
      {actions.includes('share') && (
        <IconButton icon="share-outline" label={t('share')} onPress={share} />
      )}
      {actions.includes('chat') && (
        <IconButton
          icon="chatbubble-outline"
          label={count > 0 ? `${t('chat')}, ${common('callUp.unread', { count })}` : t('chat')}
          count={count}
          onPress={() => navigate('Chat', { callUpId: callUp.id })}
        />
      )}
    </>
  );
}
