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
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const deletion = useDeletion({ onError: closeSheet });
  const { outlook, obstacle, remainderCents } = deletion;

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
          needsConnection
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <QueryView query={outlook} skeleton={<Skeleton className="h-20 rounded-2xl" />}>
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
      {/* Stays open during the request, because the identity check opens inside it. */}
      <ConfirmSheet
        visible={isConfirming}
        icon="trash-outline"
        hue="red"
        title={t('deletion.confirmTitle')}
        text={t(remainderCents > 0 ? 'deletion.confirmGivingUp' : 'deletion.confirmText', {
          amount: formatEuros(remainderCents, language),
        })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.keep')}
        needsConnection
        busy={deletion.busy}
        onConfirm={deletion.submitDeletion}
        onClose={closeSheet}
      />
    </BackScreen>
  );
}
