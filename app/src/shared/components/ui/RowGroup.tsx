import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

export function RowGroup({ title, className, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View role="group" aria-label={title} className={clsx('gap-2', className)}>
      {title ? (
        <Text role="heading" aria-level={2} variant="overline" tone="grey" className="px-1">
          {title}
        </Text>
      ) : null}
      <View className="rounded-2xl border border-raised bg-card px-4">
        {rows.map((row, place) => (
          <Fragment key={row.key}>
            {place > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
