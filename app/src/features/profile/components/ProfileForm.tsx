import { type ReactElement, type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { FormScreen } from '@/shared/components/layout';
import { Button, FormTextField } from '@/shared/components/ui';
import { useProfileForm } from '../hooks/useProfileForm';
import { useProfileStrings } from '../strings';
import { PhotoField } from './PhotoField';
import { HomeField, RadiusField } from './ReachFields';
import { SportsField } from './SportsField';

interface ProfileFormProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Takes the place of the close button, for a form with no way back. */
  exit?: ReactNode;
  onSaved?: () => void;
}

export function ProfileForm({
  submitLabel,
  exit,
  onSaved,
  ...titles
}: ProfileFormProps): ReactElement {
  const t = useProfileStrings();
  const scroll = useRef<ScrollView>(null);
  const { control, photo, dirty, busy, submit } = useProfileForm(onSaved);
  // Only the name and the home can be wrong, and both are at the top.
  const showErrors = (): void => scroll.current?.scrollTo({ y: 0 });
  return (
    <FormScreen
      {...titles}
      closable={!exit}
      trailing={exit}
      dirty={dirty}
      busy={busy}
      scrollRef={scroll}
      footer={
        <Button
          label={submitLabel}
          size="large"
          needsConnection
          busy={busy}
          onPress={() => submit(showErrors)}
        />
      }
    >
      <PhotoField control={control} photo={photo} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <HomeField control={control} />
      <RadiusField control={control} />
      <SportsField control={control} />
    </FormScreen>
  );
}
