import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const entrance = { duration: 260, easing: Easing.out(Easing.cubic) };
const exit = { duration: 160, easing: Easing.in(Easing.quad) };

/** Unlike `useIsFocused`, this also works for a sheet that belongs to no screen. */
function useScreenInFront(): boolean {
  const screen = use(NavigationContext);
  return useSyncExternalStore(
    (notify) => {
      const stops = [screen?.addListener('focus', notify), screen?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => screen?.isFocused() ?? true,
  );
}

interface SheetPresence {
  /** True until the exit has played. */
  presented: boolean;
  /** From 0, gone, to 1, open. */
  progress: SharedValue<number>;
  /** Plays the exit, and calls back once the sheet has gone. */
  leave: (then: () => void) => void;
  onDismiss: () => void;
}

export function useSheetPresence(visible: boolean): SheetPresence {
  const inFront = useScreenInFront();
  const [leaving, setLeaving] = useState<{ then: () => void } | null>(null);
  const open = visible && inFront && !leaving;
  const [presented, setPresented] = useState(open);
  if (open && !presented) setPresented(true);
  const progress = useSharedValue(0);

  function onDismiss(): void {
    setLeaving(null);
    leaving?.then();
  }

  const onExitPlayed = useEffectEvent(() => {
    setPresented(false);
    // iOS can present nothing else until it reports the dismissal itself.
    if (Platform.OS !== 'ios') onDismiss();
  });

  useEffect(() => {
    if (!presented) return undefined;
    progress.set(open ? withTiming(1, entrance) : withTiming(0, exit));
    if (open) return undefined;
    const timer = setTimeout(() => onExitPlayed(), exit.duration);
    return () => clearTimeout(timer);
  }, [open, presented, progress]);

  return { presented, progress, leave: (then) => setLeaving({ then }), onDismiss };
}
