import type { PublicProfile } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { type MenuItem, MenuSheet } from '@/shared/components/layout';
import { IconButton } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { usePublicProfileStrings } from '../strings';

export function SafetyMenu({ profile }: { profile: PublicProfile }): ReactElement {
  const t = usePublicProfileStrings();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const report: MenuItem = {
    label: t('report'),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { subject: 'user', subjectId: profile.id }),
  };
  const block: MenuItem = {
    label: t('block'),
    icon: 'ban-outline',
    destructive: true,
    onPress: () =>
      navigation.navigate('Block', { userId: profile.id, displayName: profile.displayName }),
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('more')} onPress={() => setOpen(true)} />
      <MenuSheet
        visible={open}
        title={profile.displayName}
        items={profile.blocked ? [report] : [report, block]}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
