import { type ReactElement, type ReactNode, use, useState } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveSheets } from '@/shared/navigation/above-sheets';
import { Toasts } from '../feedback/Toasts';
import { SheetHandle } from './SheetHandle';
import { useSheetPresence } from './useSheetPresence';

const RISE = 96;

export interface SheetControlProps {
  /** Leave it out for a sheet that is a route, or is mounted only while it shows. */
  visible?: boolean;
  onClose: () => void;
  /** While a request runs, the sheet cannot be dismissed. */
  busy?: boolean;
}

export interface SheetExits {
  /** As the scrim and the back button do: refused while busy, questioned while dirty. */
  dismiss: () => void;
  /** Closes without a question, and then does what was chosen. */
  close: (then?: () => void) => void;
  /** Set while the user is being asked whether to discard. Answers no. */
  stay: (() => void) | null;
}

interface SheetShellProps extends SheetControlProps {
  label: string;
  dirty?: boolean;
  children: (exits: SheetExits) => ReactNode;
}

export function SheetShell({
  visible = true,
  onClose,
  busy,
  dirty,
  label,
  children,
}: SheetShellProps): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveSheets = use(AboveSheets);
  const { presented, progress, leave, onDismiss } = useSheetPresence(visible);
  const [asking, setAsking] = useState(false);
  const pull = useSharedValue(0);
  const scrimMotion = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelMotion = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * RISE + pull.get() }],
  }));

  function close(then?: () => void): void {
    leave(() => {
      setAsking(false);
      onClose();
      then?.();
    });
  }

  function dismiss(): void {
    if (busy) return;
    if (dirty) setAsking(true);
    else close();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={presented}
      onRequestClose={dismiss}
      onDismiss={onDismiss}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimMotion]}>
        <View
          aria-hidden
          className="flex-1 bg-black/[0.65]"
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.stage, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View style={[styles.panel, panelMotion]}>
          <View
            onAccessibilityEscape={dismiss}
            className="shrink rounded-t-[30px] border border-b-0 border-raised bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <SheetHandle pull={pull} onPulledDown={dismiss} />
            {children({ dismiss, close, stay: asking && dirty ? () => setAsking(false) : null })}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <Toasts />
      {aboveSheets}
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: 520 },
});
