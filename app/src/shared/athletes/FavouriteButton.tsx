import type { Athlete } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useOnline } from '@/shared/api';
import { haptics, IconButton } from '@/shared/components/ui';
import { useAthleteStrings } from './strings';
import { useFavourite } from './useFavourite';

export function FavouriteButton({ athlete }: { athlete: Athlete }): ReactElement {
  const t = useAthleteStrings();
  const online = useOnline();
  const { favourite, toggle } = useFavourite(athlete);
  return (
    <IconButton
      icon={favourite ? 'heart' : 'heart-outline'}
      tone={favourite ? 'lime' : 'grey'}
      label={t(favourite ? 'removeFavourite' : 'addFavourite', { name: athlete.displayName })}
      disabled={!online}
      onPress={() => {
        haptics.select();
        toggle();
      }}
    />
  );
}
