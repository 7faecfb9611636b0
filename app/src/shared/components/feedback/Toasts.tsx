import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { type Hue, ring, textTone } from '@/shared/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { handOverToast, type ToastKind } from './show-toast';

const looks: Record<ToastKind, { hue: Hue; icon: IconName }> = {
  success: { hue: 'green', icon: 'checkmark-circle' },
  error: { hue: 'red', icon: 'alert-circle' },
  info: { hue: 'lime', icon: 'notifications' },
};

interface ToastCardProps extends ToastConfigParams<unknown> {
  kind: ToastKind;
}

function ToastCard({
  kind,
  isVisible,
  text1 = '',
  text2,
  onPress,
  hide,
}: ToastCardProps): ReactElement | null {
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  if (!isVisible) return null;
  const { hue, icon } = looks[kind];
  return (
    <View role="alert" className="w-full max-w-md px-4">
      <Touchable
        className="min-h-12 flex-row items-center gap-2.5 rounded-2xl border bg-raised p-3"
        style={{ borderColor: ring(hue) }}
        onPress={() => {
          hide();
          onPress();
        }}
      >
        <Icon name={icon} tone={textTone(hue)} />
        <View className="flex-1">
          <Text variant="supporting" weight="semibold">
            {text1}
          </Text>
          {text2 ? (
            <Text variant="label" weight="regular" tone="grey" numberOfLines={3}>
              {text2}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}

const config: ToastConfig = {
  success: (toast) => <ToastCard kind="success" {...toast} />,
  error: (toast) => <ToastCard kind="error" {...toast} />,
  info: (toast) => <ToastCard kind="info" {...toast} />,
};

/** Toasts hang below the header, so that its buttons stay within reach. */
const HEADER_HEIGHT = 64;

export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => handOverToast, []);
  return <Toast config={config} topOffset={top + HEADER_HEIGHT} />;
}
