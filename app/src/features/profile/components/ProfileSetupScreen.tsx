import type { ReactElement } from 'react';
import { IconButton } from '@/shared/components/ui';
import { signOut } from '@/state/session';
import { useProfileStrings } from '../strings';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const t = useProfileStrings();
  return (
    <ProfileForm
      title={t('setup.title')}
      subtitle={t('setup.subtitle')}
      submitLabel={t('setup.submit')}
      exit={
        <IconButton
          icon="log-out-outline"
          label={t('setup.signOut')}
          className="mr-1"
          onPress={() => void signOut()}
        />
      }
    />
  );
}
