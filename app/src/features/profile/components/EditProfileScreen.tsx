import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { showToast } from '@/shared/components/feedback';
import type { ScreenProps } from '@/shared/navigation';
import { useProfileStrings } from '../strings';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const t = useProfileStrings();

  function leave(): void {
    showToast('success', t('edit.saved'));
    const opener = navigation.getState().routes.at(-2)?.name ?? 'Tabs';
    navigation.dispatch(StackActions.popTo(opener, undefined, { merge: true }));
  }

  return <ProfileForm title={t('edit.title')} submitLabel={t('edit.submit')} onSaved={leave} />;
}
