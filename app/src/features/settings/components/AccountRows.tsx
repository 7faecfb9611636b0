import { type ReactElement, useState } from 'react';
import { useApiMutation, useMe } from '@/shared/api';
import { ConfirmSheet } from '@/shared/components/layout';
import { Row, RowGroup, Text } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useOutbox } from '@/state/outbox';
import { signOut } from '@/state/session';
import { useSettingsStrings } from '../strings';

export function AccountRows(): ReactElement {
  const t = useSettingsStrings();
  const navigation = useAppNavigation();
  const { email } = useMe();
  const unsentCount = useOutbox(({ queue }) => queue.length);
  const [openSheet, setOpenSheet] = useState<'unsentMessages' | 'everywhere' | null>(null);
  const signOutMutation = useApiMutation((everywhere: boolean) => signOut({ everywhere }), {
    refresh: false,
  });
  const unsentWarning = t('account.unsentWarning', { count: unsentCount });

  function requestSignOut(): void {
    if (unsentCount > 0) setOpenSheet('unsentMessages');
    else signOutMutation.mutate(false);
  }

  return (
    <>
      <RowGroup title={t('account.title')}>
        <Row
          icon="finger-print"
          title={t('account.passkeys')}
          detail={t('account.passkeysDetail')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <Row
          icon="log-out-outline"
          title={t('account.signOut')}
          detail={email}
          disabled={signOutMutation.isPending}
          onPress={requestSignOut}
        />
        <Row
          icon="phone-portrait-outline"
          title={t('account.everywhere')}
          detail={t('account.everywhereDetail')}
          onPress={() => setOpenSheet('everywhere')}
        />
        <Row
          icon="trash-outline"
          title={t('account.delete')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ConfirmSheet
        visible={openSheet === 'unsentMessages'}
        onClose={() => setOpenSheet(null)}
        icon="chatbubble-outline"
        hue="red"
        title={t('account.signOutQuestion')}
        text={unsentWarning}
        confirmLabel={t('account.signOut')}
        busy={signOutMutation.isPending}
        onConfirm={() => signOutMutation.mutate(false)}
      />
      <ConfirmSheet
        visible={openSheet === 'everywhere'}
        onClose={() => setOpenSheet(null)}
        icon="log-out-outline"
        hue="red"
        title={t('account.everywhereQuestion')}
        text={t('account.everywhereEffect')}
        confirmLabel={t('account.everywhere')}
        needsConnection
        busy={signOutMutation.isPending}
        onConfirm={() => signOutMutation.mutate(true)}
      >
        {unsentCount > 0 && (
          <Text variant="supporting" tone="yellow" className="text-center">
            {unsentWarning}
          </Text>
        )}
      </ConfirmSheet>
    </>
  );
}
