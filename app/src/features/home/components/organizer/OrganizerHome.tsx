import { type ComponentType, type ReactElement, useDeferredValue, useState } from 'react';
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
  const deferredView = useDeferredValue(view);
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
      {deferredView === 'callUps' ? <OrganizedList /> : <NearbyAthletes />}
    </>
  );
}
