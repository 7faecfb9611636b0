import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../strings';
import { Card } from '../ui/Card';
import { Pulse } from '../ui/Pulse';

/** A pulsing block. Give it the size and corners of what it stands for. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return (
    <View className={clsx('overflow-hidden', className)}>
      <Pulse fill>
        <View className="flex-1 bg-raised" />
      </Pulse>
    </View>
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const t = useCommonStrings();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-2">
      {Array.from({ length: count }, (_, place) => (
        <Card key={place} className="gap-2.5">
          <View className="flex-row items-center gap-2.5">
            <Skeleton className="size-8 rounded-full" />
            <Skeleton className="h-5 w-3/5 rounded-md" />
          </View>
          <Skeleton className="h-3.5 w-1/2 rounded-md" />
          <Skeleton className="h-5 w-1/3 rounded-md" />
        </Card>
      ))}
    </View>
  );
}
