import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

interface ToastExtras {
  detail?: string;
  onPress?: () => void;
}

export function showToast(
  kind: ToastKind,
  text: string,
  { detail, onPress }: ToastExtras = {},
): void {
  Toast.show({ type: kind, text1: text, text2: detail, onPress });
}
