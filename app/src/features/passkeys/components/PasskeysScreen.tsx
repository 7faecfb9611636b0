import type { ReactElement } from 'react';
import { EmptyState, QueryView, SkeletonCards } from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { Button, RowGroup, Text } from '@/shared/components/ui';
import { useAddPasskey, usePasskeys } from '../hooks/usePasskeys';
import { usePasskeyStrings } from '../strings';
import { PasskeyRow } from './PasskeyRow';

export function PasskeysScreen(): ReactElement {
  const t = usePasskeyStrings();
  const query = usePasskeys();
  const adding = useAddPasskey();
  return (
    <BackScreen
      title={t('title')}
      onRefresh={query.refetch}
      footer={
        <Button
          label={t('add')}
          icon="add"
          busy={adding.isPending}
          needsConnection
          onPress={adding.mutate}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState icon="finger-print" title={t('none')} text={t('about')} />
          ) : (
            <>
              <Text variant="supporting" tone="grey">
                {t('about')}
              </Text>
              <RowGroup>
                {passkeys.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
    </BackScreen>
  );
}
