import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { type SharedValue, withDelay, withTiming } from 'react-native-reanimated';

const FAR_ENOUGH = 64;
/** A sheet that was pulled away has gone before it would spring back. */
const SPRING_BACK_DELAY_MS = 200;

interface SheetHandleProps {
  /** How far down the finger has taken the sheet. */
  pull: SharedValue<number>;
  onPulledDown: () => void;
}

export function SheetHandle({ pull, onPulledDown }: SheetHandleProps): ReactElement {
  const startY = useRef(0);

  function release(): void {
    const pulledAway = pull.get() > FAR_ENOUGH;
    if (pulledAway) onPulledDown();
    pull.set(withDelay(pulledAway ? SPRING_BACK_DELAY_MS : 0, withTiming(0)));
  }

  return (
    <View
      aria-hidden
      className="items-center pb-3.5 pt-2.5"
      hitSlop={{ top: 16 }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      }}
      onResponderMove={({ nativeEvent }) =>
        pull.set(Math.max(0, nativeEvent.pageY - startY.current))
      }
      onResponderRelease={release}
      onResponderTerminate={release}
    >
      <View className="h-1 w-[42px] rounded-full bg-white/20" />
    </View>
  );
}
