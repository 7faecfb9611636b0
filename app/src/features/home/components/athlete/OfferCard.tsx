import type { NearbyCallUp } from '@reforco/contract';
import type { ReactElement } from 'react';
import { CallUpCard } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';

export function OfferCard({ callUp }: { callUp: NearbyCallUp }): ReactElement {
  const navigation = useAppNavigation();
  const { id, distanceKm, applicationState, invited } = callUp;
  return (
    <CallUpCard
      callUp={callUp}
      distanceKm={distanceKm}
      status={applicationState ?? (invited ? 'invited' : null)}
      onPress={() => navigation.navigate('CallUp', { id })}
    />
  );
}
