import { type ReactElement, useState } from 'react';
import { MenuSheet } from '@/shared/components/layout';
import { IconButton } from '@/shared/components/ui';
import { useStatements } from '../hooks/useStatements';
import { useWalletStrings } from '../strings';

export function StatementMenu(): ReactElement {
  const t = useWalletStrings();
  const { years, busy, download } = useStatements();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <IconButton
        icon="document-text-outline"
        variant="raised"
        label={t('statement.title')}
        disabled={busy}
        onPress={() => setChoosing(true)}
      />
      <MenuSheet
        title={t('statement.title')}
        visible={choosing}
        onClose={() => setChoosing(false)}
        items={years.map((year) => ({
          icon: 'download-outline',
          label: t('statement.year', { year }),
          caption: t('statement.format'),
          onPress: () => download(year),
        }))}
      />
    </>
  );
}
