import { type ReactElement, useState } from 'react';
import { useApiMutation, useMe } from '@/shared/api';
import { ConfirmSheet } from '@/shared/components/layout';
import { Row, RowGroup } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { signOut } from '@/state/session';
import { useSettingsStrings } from '../strings';

export function AccountRows(): ReactElement {
  const t = useSettingsStrings();
  const navigation = useAppNavigation();
  const { email } = useMe();
  const [asking, setAsking] = useState(false);
  const leaving = useApiMutation((everywhere: boolean) => signOut({ everywhere }), {
    refresh: false,
  });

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
          disabled={leaving.isPending}
          onPress={() => leaving.mutate(false)}
        />
        <Row
          icon="phone-portrait-outline"
          title={t('account.everywhere')}
          detail={t('account.everywhereDetail')}
          onPress={() => setAsking(true)}
        />
        <Row
          icon="trash-outline"
          title={t('account.delete')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        icon="log-out-outline"
        hue="red"
        title={t('account.everywhereQuestion')}
        text={t('account.everywhereEffect')}
        confirmLabel={t('account.everywhere')}
        needsConnection
        busy={leaving.isPending}
        onConfirm={() => leaving.mutate(true)}
      />
    </>
  );
}
