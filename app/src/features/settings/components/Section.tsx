import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/components/ui';

/** Headed like a RowGroup, for content that is not only rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="overline" tone="grey" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
