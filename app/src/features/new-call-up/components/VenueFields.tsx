import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useMe } from '@/shared/api';
import { FieldAnchor, FormTextField } from '@/shared/components/ui';
import { homeOf, PlaceField } from '@/shared/places';
import type { DraftProps } from '../hooks/useCallUpForm';
import { useRecentVenues } from '../hooks/useEarlierCallUps';
import { useNewCallUpStrings } from '../strings';

export function VenueFields({ control }: DraftProps): ReactElement {
  const t = useNewCallUpStrings();
  const me = useMe();
  const recentVenues = useRecentVenues();
  const {
    field: { ref, value: venue, onChange },
    fieldState,
  } = useController({ control, name: 'venue', rules: { deps: ['venueName', 'startsAt'] } });
  const search = useController({ control, name: 'venueSearch' }).field;

  return (
    <FieldAnchor ref={ref} className="gap-5">
      <PlaceField
        purpose="venue"
        label={t('venue')}
        value={venue}
        near={homeOf(me)}
        suggestions={recentVenues}
        error={fieldState.error?.message}
        onChange={onChange}
        onType={search.onChange}
      />
      {venue && (
        <FormTextField
          control={control}
          name="venueName"
          label={t('venueName')}
          placeholder={venue.name}
          autoCapitalize="words"
        />
      )}
    </FieldAnchor>
  );
}
