import { memo, type ReactElement, type Ref, useState } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { isRefusal } from '@/shared/api';
import { FailedState, useReportSavedAt } from '@/shared/components/feedback';
import { IconButton, Text } from '@/shared/components/ui';
import { colors } from '@/shared/theme';
import { type TimeFormat, useTimeFormat } from '@/shared/time';
import { useUserId } from '@/state/session';
import { isSent, type Line, type Thread } from '../hooks/useThread';
import { useChatStrings } from '../strings';
import { SentBubble, UnsentBubble } from './Bubbles';

/** Within this many points of the newest message, the list follows new ones. */
const NEAR_NEWEST = 200;
const holdPosition = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_NEWEST };

const dayOf = (instant: string): string => new Date(instant).toDateString();

interface RowProps {
  line: Line;
  earlier: Line | undefined;
  time: TimeFormat;
  onChoose: (line: Line) => void;
}

const Row = memo(function Row({ line, earlier, time, onChoose }: RowProps): ReactElement {
  const userId = useUserId();
  if (!isSent(line)) {
    return (
      <View className="pt-1">
        <UnsentBubble message={line} onPress={() => onChoose(line)} />
      </View>
    );
  }
  const before = earlier && isSent(earlier) ? earlier : undefined;
  const startsDay = !before || dayOf(before.createdAt) !== dayOf(line.createdAt);
  const startsRun = startsDay || before.senderId !== line.senderId;
  return (
    <View className={startsRun ? 'pt-3' : 'pt-1'}>
      {startsDay && (
        <Text variant="overline" tone="grey" className="pb-3 text-center">
          {time.day(line.createdAt)}
        </Text>
      )}
      <SentBubble
        message={line}
        mine={line.senderId === userId}
        named={startsRun}
        clock={time.clock(line.createdAt)}
        onPress={() => onChoose(line)}
      />
    </View>
  );
});

function OlderMessagesStatus({ query }: Pick<Thread, 'query'>): ReactElement | null {
  const t = useChatStrings();
  if (query.isFetchNextPageError)
    return <FailedState compact error={query.error} onRetry={() => void query.fetchNextPage()} />;
  if (query.isLoadingError && !isRefusal(query.error, 'not_in_chat'))
    return <FailedState compact error={query.error} onRetry={() => void query.refetch()} />;
  if (query.isLoading || query.isFetchingNextPage)
    return <ActivityIndicator aria-label={t('loading')} color={colors.lime} className="py-4" />;
  if (query.hasNextPage || query.isError) return null;
  return (
    <Text variant="caption" tone="quiet" className="px-4 text-center">
      {t(query.isSuccess ? 'whoReads' : 'notLoaded')}
    </Text>
  );
}

interface MessageListProps extends Pick<Thread, 'query' | 'lines'> {
  ref: Ref<FlatList<Line>>;
  onShowNewest: () => void;
  onChoose: (line: Line) => void;
}

export function MessageList({
  ref,
  query,
  lines,
  onChoose,
  onShowNewest,
}: MessageListProps): ReactElement {
  const t = useChatStrings();
  const time = useTimeFormat();
  const userId = useUserId();
  const [scrolledBack, setScrolledBack] = useState(false);
  useReportSavedAt(query);
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;

  return (
    <View className="flex-1">
      <FlatList
        ref={ref}
        inverted
        role="log"
        aria-label={t('messages')}
        tabIndex={0}
        data={lines}
        // The same before and after it is sent, so that the row stays in place.
        keyExtractor={(line) => `${isSent(line) ? line.senderId : userId} ${line.clientId}`}
        renderItem={({ item, index }) => (
          <Row line={item} earlier={lines[index + 1]} time={time} onChoose={onChoose} />
        )}
        ListFooterComponent={<OlderMessagesStatus query={query} />}
        onEndReached={canLoadMore ? () => query.fetchNextPage({ cancelRefetch: false }) : undefined}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > NEAR_NEWEST)}
        maintainVisibleContentPosition={holdPosition}
        initialNumToRender={14}
        maxToRenderPerBatch={6}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 py-3"
      />
      {scrolledBack && (
        <IconButton
          icon="arrow-down"
          variant="raised"
          label={t('toNewest')}
          className="absolute bottom-3 right-4 border border-outline"
          onPress={onShowNewest}
        />
      )}
    </View>
  );
}
