import type { ReactElement } from 'react';
import { Notice } from '@/shared/components/ui';
import { defineStrings } from '@/shared/i18n';
import { usePush } from './usePush';

const useStrings = defineStrings('push', {
  en: {
    title: 'Push notifications are off',
    text: 'You may miss call-ups. They still show in Notifications when you open the app.',
    dismiss: 'Got it',
  },
  pt: {
    title: 'As notificações push estão desligadas',
    text: 'Podes perder convocatórias. Continuam a aparecer nas Notificações quando abres a aplicação.',
    dismiss: 'Percebi',
  },
});

/** Draws nothing unless push is denied. */
export function PushWarning({ onDismiss }: { onDismiss?: () => void }): ReactElement | null {
  const t = useStrings();
  const denied = usePush(({ token }) => token === null);
  if (!denied) return null;
  return (
    <Notice
      hue="yellow"
      icon="notifications-off-outline"
      title={t('title')}
      text={t('text')}
      action={onDismiss && { label: t('dismiss'), onPress: onDismiss }}
    />
  );
}
