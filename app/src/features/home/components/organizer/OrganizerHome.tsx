import { type ComponentType, type ReactElement, useState } from 'react';
import { UnderlineTabs } from '@/shared/components/ui';
import { useHomeStrings } from '../../strings';
import { OrganizedList } from './OrganizedList';

export function OrganizerHome({
  nearbyAthletes: NearbyAthletes,
}: {
  nearbyAthletes: ComponentType;
}): ReactElement {
  const t = useHomeStrings();
  const [view, setView] = useState<'callUps' | 'athletes'>('callUps');
  return (
    <>
      <UnderlineTabs
        options={[
          { value: 'callUps', label: t('tabs.callUps') },
          { value: 'athletes', label: t('tabs.athletes') },
        ]}
        value={view}
        onChange={setView}
        className="mx-4"
      />
      {view === 'callUps' ? <OrganizedList /> : <NearbyAthletes />}
    </>
  );
}
