import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import type { Notification, NotificationKind } from '@reforco/contract';
import { use, useEffect, useEffectEvent } from 'react';
import { useAdapters } from '@/shared/adapters';
import { showToast } from '@/shared/components/feedback';
import { haptics } from '@/shared/components/ui';
import { type StackRoutes, useAppNavigation } from '@/shared/navigation';
import { inBursts } from '../in-bursts';
import { useNotificationStrings } from '../strings';
import { useOpenNotification } from './useOpenNotification';

const toldByScreen: Partial<Record<NotificationKind, keyof StackRoutes>> = {
  message: 'Chat',
  payment_succeeded: 'Payment',
  payment_failed: 'Payment',
};

function isOnScreen({ kind, callUpId }: Notification, route: Route<string> | undefined): boolean {
  return route?.name === toldByScreen[kind] && Object(route?.params).callUpId === callUpId;
}

/** A refund follows a drop-out or a verdict within seconds, and would replace that banner. */
function shouldShowBanner(notification: Notification, route: Route<string> | undefined): boolean {
  const { read, kind } = notification;
  return !read && kind !== 'refund_sent' && !isOnScreen(notification, route);
}

/** Raises one banner for each burst of the Notifier's events. */
export function useBanners(): void {
  const t = useNotificationStrings();
  const { notifier } = useAdapters();
  const navigation = useAppNavigation();
  const container = use(NavigationContainerRefContext);
  const open = useOpenNotification();

  const showBanner = useEffectEvent((events: Notification[]) => {
    const route = container?.getCurrentRoute();
    const [newest, ...others] = events.filter((event) => shouldShowBanner(event, route));
    if (!newest) return;
    haptics.tap();
    if (others.length === 0) {
      showToast('info', newest.title, { detail: newest.body, onPress: () => open(newest) });
    } else {
      showToast('info', t('several', { count: others.length + 1 }), {
        detail: newest.title,
        onPress: () => navigation.navigate('Notifications'),
      });
    }
  });

  useEffect(
    () =>
      inBursts<Notification>(
        (listener) => notifier.onEvent(listener),
        (events) => showBanner(events),
      ),
    [notifier],
  );
}
