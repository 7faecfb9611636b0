import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { QueryView, showToast, Skeleton } from '@/shared/components/feedback';
import { Row, RowGroup } from '@/shared/components/ui';
import { useOperator } from '../hooks/useOperator';
import { useSettingsStrings } from '../strings';

export function HelpRows(): ReactElement {
  const t = useSettingsStrings();
  const operator = useOperator();

  function writeTo(address: string): void {
    // A phone may have no mail app.
    openURL(`mailto:${address}`).catch(() => showToast('info', t('help.writeTo', { address })));
  }

  return (
    <QueryView query={operator} skeleton={<Skeleton className="h-52 rounded-2xl" />}>
      {({ contactEmail, termsUrl, privacyUrl }) => (
        <RowGroup title={t('help.title')}>
          <Row
            icon="mail-outline"
            title={t('help.contact')}
            detail={contactEmail}
            onPress={() => writeTo(contactEmail)}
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
      )}
    </QueryView>
  );
}
