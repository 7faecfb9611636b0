import { type ReactElement, useState } from 'react';
import { BackScreen } from '@/shared/components/layout';
import { UnderlineTabs } from '@/shared/components/ui';
import { useSupportStrings } from '../strings';
import { DisputeList } from './disputes/DisputeList';
import { Moderation } from './moderation/Moderation';
import { StuckMoneyList } from './money/StuckMoneyList';

const tabs = ['disputes', 'money', 'moderation'] as const;

export function SupportScreen(): ReactElement {
  const t = useSupportStrings();
  const [tab, setTab] = useState<(typeof tabs)[number]>('disputes');
  return (
    <BackScreen title={t('title')} scroll={false}>
      <UnderlineTabs
        options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        className="px-2"
        onChange={setTab}
      />
      {tab === 'disputes' && <DisputeList />}
      {tab === 'money' && <StuckMoneyList />}
      {tab === 'moderation' && <Moderation />}
    </BackScreen>
  );
}
