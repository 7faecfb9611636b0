import { type ReactElement, type ReactNode } from 'react';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

const pulsing = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 750,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

interface PulseProps {
  /** Takes all of its parent's room. */
  fill?: boolean;
  children: ReactNode;
}

/** Fades its content in and out, for what is live or still loading. */
export function Pulse({ fill, children }: PulseProps): ReactElement {
  const still = useReducedMotion();
  return <Animated.View style={[fill && { flex: 1 }, !still && pulsing]}>{children}</Animated.View>;
}
