import { type Sport, type SportProfile, sports } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/shared/components/ui';
import type { ProfileControl } from '../hooks/useProfileForm';
import { useProfileStrings } from '../strings';
import { SportChoice } from './SportChoice';

export function SportsField({ control }: { control: ProfileControl }): ReactElement {
  const t = useProfileStrings();
  const { field, fieldState } = useController({ control, name: 'sports' });
  const played = field.value.map(({ positions = [], ...rest }) => ({ ...rest, positions }));
  const profileOf = (sport: Sport): SportProfile | undefined =>
    played.find((profile) => profile.sport === sport);

  function change(changed: Sport, profile: SportProfile | undefined): void {
    field.onChange(
      sports.flatMap((sport) => (sport === changed ? profile : profileOf(sport)) ?? []),
    );
  }

  return (
    <Field
      label={t('sports.label')}
      hint={played.length === 0 ? t('sports.onlyOrganizing') : undefined}
      error={fieldState.error?.message}
    >
      {sports.map((sport) => (
        <SportChoice
          key={sport}
          sport={sport}
          profile={profileOf(sport)}
          onChange={(profile) => change(sport, profile)}
        />
      ))}
    </Field>
  );
}
