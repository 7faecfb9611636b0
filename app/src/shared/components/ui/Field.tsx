import { clsx } from 'clsx';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The box that text fields and pickers share. */
export function fieldBox({ error, focused }: { error?: string; focused?: boolean }): string {
  const idleBorder = focused ? 'border-lime' : 'border-outline';
  return clsx(
    'min-h-[52px] flex-row items-center gap-3 rounded-xl border bg-raised px-4',
    error ? 'border-red' : idleBorder,
  );
}

/** A label above any control, and its error or hint beneath. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  counter,
  ref,
  children,
}: FieldProps & { counter?: ReactNode; ref?: Ref<View>; children: ReactNode }): ReactElement {
  const note = error || hint;
  return (
    <View ref={ref} collapsable={false} className={clsx('gap-2', className)}>
      {!hideLabel && (
        <View className="flex-row items-end justify-between gap-3">
          <Text variant="label" tone="grey" className="shrink">
            {label}
          </Text>
          {counter}
        </View>
      )}
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          tone={error ? 'coral' : 'grey'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
