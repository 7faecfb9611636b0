import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { Chip, ChipRow } from '@/shared/components/ui';
import { useOpenReports, useSuspensions } from '../../hooks/useCases';
import { ReportCard } from './ReportCard';
import { useReportStrings } from './strings';
import { SuspensionCard } from './SuspensionCard';

const lists = ['reports', 'suspensions'] as const;

export function Moderation(): ReactElement {
  const t = useReportStrings();
  const [shown, setShown] = useState<(typeof lists)[number]>('reports');
  const reports = useOpenReports();
  const suspensions = useSuspensions();
  const empty = (
    <EmptyState
      icon="checkmark-done"
      title={t(`${shown}.emptyTitle`)}
      text={t(`${shown}.emptyText`)}
    />
  );
  return (
    <>
      <View className="px-4 pt-2">
        <ChipRow>
          {lists.map((list) => (
            <Chip
              key={list}
              label={t(`${list}.tab`)}
              role="radio"
              selected={list === shown}
              onPress={() => setShown(list)}
            />
          ))}
        </ChipRow>
      </View>
      {shown === 'reports' && (
        <PagedList
          query={reports}
          renderItem={(report) => <ReportCard report={report} />}
          empty={empty}
        />
      )}
      {shown === 'suspensions' && (
        <PagedList
          query={suspensions}
          renderItem={(account) => <SuspensionCard account={account} />}
          empty={empty}
        />
      )}
    </>
  );
}
