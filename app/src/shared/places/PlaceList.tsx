import type { Place } from '@reforco/contract';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/shared/components/ui';

interface PlaceListProps {
  title: string;
  places: readonly Place[];
  /** Shown under each place that is only a town's centre. */
  approximateNote: string;
  onPick: (place: Place) => void;
}

export function PlaceList({
  title,
  places,
  approximateNote,
  onPick,
}: PlaceListProps): ReactElement | null {
  if (places.length === 0) return null;
  return (
    <RowGroup title={title}>
      {places.map((place) => (
        <Row
          key={[place.name, place.lat, place.lng].join()}
          icon={place.approximate ? 'business-outline' : 'location-outline'}
          hue={place.approximate ? 'grey' : 'lime'}
          title={place.name}
          detail={[place.area, place.approximate && approximateNote].filter(Boolean).join(' · ')}
          onPress={() => onPick(place)}
        />
      ))}
    </RowGroup>
  );
}
