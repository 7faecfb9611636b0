import { formatEuros } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { QueryView, Skeleton } from '@/shared/components/feedback';
import { BackScreen, ConfirmSheet } from '@/shared/components/layout';
import { Button } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useDeletion } from '../hooks/useDeletion';
import { usePrivacyStrings } from '../strings';
import { DeletionBlockers } from './DeletionBlockers';
import { DeletionEffects } from './DeletionEffects';
import { RemainderChoice } from './RemainderChoice';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const t = usePrivacyStrings();
  const language = useLanguage();
  const [confirming, setConfirming] = useState(false);
  const deletion = useDeletion();
  const { outlook, obstacle, remainderCents } = deletion;

  // The sheet closes first, since the server may ask for a new sign-in in a sheet of its own.
  function confirm(): void {
    setConfirming(false);
    deletion.start();
  }

  return (
    <BackScreen
      title={t('deletion.title')}
      onRefresh={outlook.refetch}
      footer={
        <Button
          label={t('deletion.action')}
          variant="danger"
          disabled={!outlook.data}
          disabledReason={obstacle && t(`deletion.obstacle.${obstacle}`)}
          busy={deletion.busy}
          needsConnection
          onPress={() => setConfirming(true)}
        />
      }
    >
      <QueryView query={outlook} skeleton={<Skeleton className="h-20" />}>
        {({ blockers }) =>
          blockers.length > 0 ? (
            <DeletionBlockers blockers={blockers} />
          ) : (
            remainderCents > 0 && <RemainderChoice deletion={deletion} />
          )
        }
      </QueryView>
      <DeletionEffects fate="erased" />
      <DeletionEffects fate="kept" />
      <Button
        label={t('deletion.copy')}
        icon="download-outline"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('MyData')}
      />
      <ConfirmSheet
        visible={confirming}
        icon="trash-outline"
        hue="red"
        title={t('deletion.confirmTitle')}
        text={t(remainderCents > 0 ? 'deletion.confirmGivingUp' : 'deletion.confirmText', {
          amount: formatEuros(remainderCents, language),
        })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.keep')}
        needsConnection
        onConfirm={confirm}
        onClose={() => setConfirming(false)}
      />
    </BackScreen>
  );
}
