import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TextLink } from './TextLink';
import type { Action } from './types';

interface SectionHeadingProps {
  title: string;
  action?: Action;
  className?: string;
}

export function SectionHeading({ title, action, className }: SectionHeadingProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center justify-between gap-3', className)}>
      <Text role="heading" aria-level={2} variant="section" className="shrink">
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}
