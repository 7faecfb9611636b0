import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { showToast, Skeleton } from '@/shared/components/feedback';
import { Row, RowGroup } from '@/shared/components/ui';
import { useOperator } from '../hooks/useOperator';
import { useSettingsStrings } from '../strings';

export function HelpRows(): ReactElement {
  const t = useSettingsStrings();
  const operator = useOperator();

  function composeMail(address: string): void {
    // A phone may have no mail app.
    openURL(`mailto:${address}`).catch(() => showToast('info', t('help.writeTo', { address })));
  }

  if (operator.isLoading) return <Skeleton className="h-52 rounded-2xl" />;
  if (!operator.data) {
    return (
      <RowGroup title={t('help.title')}>
        <Row
          icon="cloud-offline-outline"
          title={t('help.unavailable')}
          detail={t('help.retry')}
          onPress={() => void operator.refetch()}
        />
      </RowGroup>
    );
  }

  const { contactEmail, termsUrl, privacyUrl } = operator.data;
  return (
    <RowGroup title={t('help.title')}>
      <Row
        icon="mail-outline"
        title={t('help.contact')}
        detail={contactEmail}
        onPress={() => composeMail(contactEmail)}
      />
      <Row
        icon="document-text-outline"
        title={t('help.terms')}
        onPress={() => void openBrowserAsync(termsUrl)}
      />
      <Row
        icon="shield-checkmark-outline"
        title={t('help.privacy')}
        onPress={() => void openBrowserAsync(privacyUrl)}
      />
    </RowGroup>
  );
}
