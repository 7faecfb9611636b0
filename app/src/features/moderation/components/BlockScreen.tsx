import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/shared/components/layout';
import { IconLine } from '@/shared/components/ui';
import type { ScreenProps } from '@/shared/navigation';
import { useBlock } from '../hooks/useBlocks';
import { useModerationStrings } from '../strings';

export function BlockScreen({ route, navigation }: ScreenProps<'Block'>): ReactElement {
  const t = useModerationStrings();
  const { userId, displayName } = route.params;
  const blockMutation = useBlock(userId, navigation.goBack);
  return (
    <ConfirmSheet
      icon="ban-outline"
      hue="red"
      title={t('block.title', { name: displayName })}
      text={t('block.text')}
      confirmLabel={t('block.confirm')}
      busy={blockMutation.isPending}
      needsConnection
      onConfirm={blockMutation.mutate}
      onClose={navigation.goBack}
    >
      <View className="gap-3 rounded-2xl bg-white/5 p-4">
        <IconLine icon="eye-off-outline" text={t('block.hidden')} />
        <IconLine icon="close-circle-outline" text={t('block.applications')} />
        <IconLine icon="lock-closed-outline" text={t('block.games')} />
      </View>
    </ConfirmSheet>
  );
}
