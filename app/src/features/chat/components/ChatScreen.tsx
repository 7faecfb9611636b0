import { callUpTitle, refusals } from '@reforco/contract';
import { type ReactElement, useRef, useState } from 'react';
import { type FlatList, ScrollView } from 'react-native';
import { EmptyState, QueryView } from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { Notice } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { type Line, useChatSubject, useThread } from '../hooks/useThread';
import { useChatStrings } from '../strings';
import { Composer } from './Composer';
import { LineMenu } from './LineMenu';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { callUpId } = route.params;
  const t = useChatStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const callUp = useChatSubject(callUpId);
  const { query, lines, closed } = useThread(callUpId);
  const list = useRef<FlatList<Line>>(null);
  const [menu, setMenu] = useState<{ line: Line; visible: boolean }>();

  const showNewest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <BackScreen
      title={t('title')}
      subtitle={
        callUp &&
        `${callUpTitle(callUp, language)} · ${time.dayAndClock(callUp.startsAt, callUp.timeZone)}`
      }
      scroll={false}
      footer={!closed && <Composer callUpId={callUpId} onSend={showNewest} />}
    >
      {closed && (
        <Notice
          hue="yellow"
          icon="lock-closed-outline"
          text={refusals.not_in_chat[language]}
          className="m-4"
        />
      )}
      {lines.length > 0 || closed ? (
        <MessageList
          ref={list}
          query={query}
          lines={lines}
          onChoose={(line) => setMenu({ line, visible: true })}
          onShowNewest={showNewest}
        />
      ) : (
        <ScrollView contentContainerClassName="grow p-4">
          <QueryView query={query} skeleton={<ThreadSkeleton />}>
            {() => (
              <EmptyState icon="chatbubbles-outline" title={t('empty')} text={t('whoReads')} />
            )}
          </QueryView>
        </ScrollView>
      )}
      {menu && <LineMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </BackScreen>
  );
}
