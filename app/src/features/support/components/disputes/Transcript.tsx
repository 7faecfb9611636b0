import type { CallUp } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { itemsOf } from '@/shared/api';
import { EmptyState, QueryView, Skeleton } from '@/shared/components/feedback';
import { Button, Quote } from '@/shared/components/ui';
import { useTimeFormat } from '@/shared/time';
import { useThread } from '../../hooks/useCases';
import { sideTones } from './Statement';
import { useDisputeStrings } from './strings';

export function Transcript({ callUp }: { callUp: CallUp }): ReactElement {
  const t = useDisputeStrings();
  const time = useTimeFormat();
  const thread = useThread(callUp.id);
  const messages = itemsOf(thread.data).reverse();
  return (
    <QueryView query={thread} skeleton={<Skeleton className="h-24 rounded-2xl" />}>
      {() => (
        <View className="gap-2">
          {thread.hasNextPage && (
            <Button
              label={t('chat.earlier')}
              variant="link"
              size="small"
              busy={thread.isFetchingNextPage}
              onPress={() => void thread.fetchNextPage()}
            />
          )}
          {messages.length === 0 && (
            <EmptyState compact icon="chatbubble-outline" title={t('chat.empty')} />
          )}
          {messages.map(({ id, senderId, senderName, createdAt, text }) => (
            <Quote
              key={id}
              source={`${senderName} · ${time.dayAndClock(createdAt, callUp.timeZone)}`}
              sourceTone={sideTones[senderId === callUp.organizerId ? 'organizer' : 'athlete']}
              text={text}
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}
