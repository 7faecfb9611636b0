import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { Screen, type ScreenBodyProps } from './Screen';

interface TabScreenProps extends ScreenBodyProps {
  title?: string;
  trailing?: ReactNode;
  /** Replaces the title bar, and sets its own padding. */
  header?: ReactNode;
}

export function TabScreen({ title, trailing, header, ...body }: TabScreenProps): ReactElement {
  const titleBar = (
    <View className="min-h-14 flex-row items-center gap-2 px-4 pb-1 pt-2">
      <Text role="heading" variant="screenTitle" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
  return <Screen header={header ?? titleBar} {...body} />;
}
