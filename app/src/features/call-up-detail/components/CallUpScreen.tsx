import { callUpTitle } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { isRefusal } from '@/shared/api';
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
import { CallUpSections } from './CallUpSections';
import { HeaderButtons } from './HeaderButtons';
import { MainButton } from './MainButton';
import { TaskSheet } from './sheets/TaskSheet';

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
          {(callUp) => <CallUpSections callUp={callUp} start={setTask} />}
        </QueryView>
      </BackScreen>
      {data && task && <TaskSheet task={task} callUp={data} onClose={() => setTask(null)} />}
    </>
  );
}
