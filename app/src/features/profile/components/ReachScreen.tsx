import type { ReactElement } from 'react';
import { Sheet } from '@/shared/components/layout';
import { Button } from '@/shared/components/ui';
import type { ScreenProps } from '@/shared/navigation';
import { useProfileForm } from '../hooks/useProfileForm';
import { useProfileStrings } from '../strings';
import { HomeField, RadiusField } from './ReachFields';

export function ReachScreen({ navigation }: ScreenProps<'Reach'>): ReactElement {
  const t = useProfileStrings();
  const { control, dirty, busy, submit } = useProfileForm(navigation.goBack);
  return (
    <Sheet
      icon="navigate-outline"
      title={t('reach.title')}
      subtitle={t('reach.subtitle')}
      dirty={dirty}
      busy={busy}
      footer={
        <Button
          label={t('reach.submit')}
          size="large"
          needsConnection
          busy={busy}
          onPress={() => submit()}
        />
      }
      onClose={navigation.goBack}
    >
      <HomeField control={control} />
      <RadiusField control={control} />
    </Sheet>
  );
}
