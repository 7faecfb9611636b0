import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A wash of white, so that it shows on every surface. */
export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={clsx('h-px bg-white/[0.07]', className)} />;
}
