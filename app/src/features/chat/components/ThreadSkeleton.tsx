import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/shared/components/feedback';
import { useChatStrings } from '../strings';

export function ThreadSkeleton(): ReactElement {
  const t = useChatStrings();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="grow justify-end gap-3"
    >
      <Skeleton className="h-20 w-3/4 rounded-2xl rounded-bl" />
      <Skeleton className="h-14 w-1/2 self-end rounded-2xl rounded-br" />
      <Skeleton className="h-14 w-3/5 rounded-2xl rounded-bl" />
    </View>
  );
}
