import { type ReactElement, useState } from 'react';
import { itemsOf } from '@/shared/api';
import { BackScreen } from '@/shared/components/layout';
import { UnderlineTabs } from '@/shared/components/ui';
import { useOpenDisputes, useOpenReports, useStuckMoney } from '../hooks/useCases';
import { useSupportStrings } from '../strings';
import { DisputeList } from './disputes/DisputeList';
import { Moderation } from './moderation/Moderation';
import { StuckMoneyList } from './money/StuckMoneyList';

const tabs = ['disputes', 'money', 'reports'] as const;
type Tab = (typeof tabs)[number];

export function SupportScreen(): ReactElement {
  const t = useSupportStrings();
  const [selectedTab, setSelectedTab] = useState<Tab>('disputes');
  const queues = { disputes: useOpenDisputes(), money: useStuckMoney(), reports: useOpenReports() };

  function formatTabLabel(tab: Tab): string {
    const { data, hasNextPage } = queues[tab];
    const itemCount = itemsOf<unknown>(data).length;
    const name = t(`tabs.${tab}`);
    return itemCount === 0 ? name : `${name} (${itemCount}${hasNextPage ? '+' : ''})`;
  }

  return (
    <BackScreen title={t('title')} scroll={false}>
      <UnderlineTabs
        options={tabs.map((tab) => ({ value: tab, label: formatTabLabel(tab) }))}
        value={selectedTab}
        onChange={setSelectedTab}
      />
      {selectedTab === 'disputes' && <DisputeList />}
      {selectedTab === 'money' && <StuckMoneyList />}
      {selectedTab === 'reports' && <Moderation />}
    </BackScreen>
  );
}
