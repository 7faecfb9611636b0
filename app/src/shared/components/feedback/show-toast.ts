import Toast, { type ToastShowParams } from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

interface ToastExtras {
  detail?: string;
  onPress?: () => void;
}

let showing: ToastShowParams | null = null;

export function showToast(
  kind: ToastKind,
  text: string,
  { detail, onPress }: ToastExtras = {},
): void {
  const toast: ToastShowParams = {
    type: kind,
    text1: text,
    text2: detail,
    onPress,
    onHide() {
      if (showing === toast) showing = null;
    },
  };
  showing = toast;
  Toast.show(toast);
}

/** A sheet draws its own toasts. If it closes while one is showing, the screen beneath takes over. */
export function handOverToast(): void {
  if (showing) Toast.show(showing);
}
