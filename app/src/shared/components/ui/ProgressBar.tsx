import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, type Hue } from '@/shared/theme';

interface ProgressBarProps {
  /** For screen readers. */
  label: string;
  value: number;
  max: number;
  hue?: Hue;
}

export function ProgressBar({ label, value, max, hue = 'lime' }: ProgressBarProps): ReactElement {
  const still = useReducedMotion();
  const percent = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1 self-stretch overflow-hidden rounded-full bg-raised"
    >
      <Animated.View
        style={{
          width: `${percent}%`,
          height: '100%',
          borderRadius: 2,
          backgroundColor: colors[hue],
          transitionProperty: 'width',
          transitionDuration: still ? 0 : 500,
        }}
      />
    </View>
  );
}
