import { callUpTitle } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { isRefusal, useMe } from '@/shared/api';
import {
  EmptyState,
  QueryView,
  shownData,
  Skeleton,
  SkeletonCards,
} from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { useLanguage } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useBrowse } from '../hooks/useBrowse';
import { useCallUp } from '../hooks/useCallUp';
import { useCallUpStrings } from '../strings/screen';
import type { Task } from '../tasks';
import { Applicants } from './Applicants';
import { AthleteSide } from './AthleteSide';
import { BookedAthletes } from './BookedAthletes';
import { HeaderButtons } from './HeaderButtons';
import { MainButton } from './MainButton';
import { NextStep } from './NextStep';
import { Options } from './Options';
import { PaymentRows } from './PaymentRows';
import { TaskSheet } from './sheets/TaskSheet';
import { Summary } from './Summary';

const skeleton = (
  <>
    <Skeleton className="h-80 rounded-3xl" />
    <SkeletonCards count={2} />
  </>
);

function Unavailable(): ReactElement {
  const t = useCallUpStrings();
  const browse = useBrowse();
  return (
    <BackScreen title={t('title')}>
      <EmptyState
        icon="unlink-outline"
        hue="grey"
        title={t('gone.title')}
        text={t('gone.text')}
        action={browse}
      />
    </BackScreen>
  );
}

export function CallUpScreen({ route }: ScreenProps<'CallUp'>): ReactElement {
  const t = useCallUpStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const me = useMe();
  const query = useCallUp(route.params.id);
  const [task, setTask] = useState<Task | null>(null);

  if (isRefusal(query.error, 'not_found')) return <Unavailable />;
  const data = shownData(query);
  return (
    <>
      <BackScreen
        title={data ? callUpTitle(data, language) : t('title')}
        subtitle={data && time.range(data)}
        trailing={data && <HeaderButtons callUp={data} />}
        footer={data && <MainButton callUp={data} start={setTask} />}
        onRefresh={query.refetch}
      >
        <QueryView query={query} skeleton={skeleton}>
          {(callUp) => {
            const Roster = callUp.bookings.length > 0 ? BookedAthletes : Applicants;
            return (
              <>
                <Summary callUp={callUp} />
                <NextStep callUp={callUp} />
                {callUp.organizerId === me.id ? (
                  <Roster callUp={callUp} start={setTask} />
                ) : (
                  <AthleteSide callUp={callUp} />
                )}
                <PaymentRows callUp={callUp} />
                <Options callUp={callUp} start={setTask} />
              </>
            );
          }}
        </QueryView>
      </BackScreen>
      {data && task && <TaskSheet task={task} callUp={data} onClose={() => setTask(null)} />}
    </>
  );
}
