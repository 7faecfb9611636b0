import { type ComponentType, type ReactElement, useDeferredValue } from 'react';
import { TabScreen } from '@/shared/components/layout';
import { useMode } from '@/state/mode';
import { AthleteHome } from './athlete/AthleteHome';
import { HomeHeader } from './HomeHeader';
import { OrganizerHome } from './organizer/OrganizerHome';

export function HomeScreen({ nearbyAthletes }: { nearbyAthletes: ComponentType }): ReactElement {
  const mode = useDeferredValue(useMode());
  return (
    <TabScreen header={<HomeHeader />} scroll={false}>
      {mode === 'athlete' ? <AthleteHome /> : <OrganizerHome nearbyAthletes={nearbyAthletes} />}
    </TabScreen>
  );
}
