import type { Passkey } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '@/shared/components/layout';
import { IconButton, Row } from '@/shared/components/ui';
import { useTimeFormat } from '@/shared/time';
import { useRemovePasskey } from '../hooks/usePasskeys';
import { usePasskeyStrings } from '../strings';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const t = usePasskeyStrings();
  const time = useTimeFormat();
  const [confirming, setConfirming] = useState(false);
  const removal = useRemovePasskey();
  const when = time.dayAndClock(passkey.createdAt);
  const lastUse = passkey.lastUsedAt
    ? t('lastUsed', { when: time.dayAndClock(passkey.lastUsedAt) })
    : t('neverUsed');

  return (
    <>
      <Row
        icon="finger-print"
        hue="lime"
        title={passkey.name ?? t('unnamed')}
        detail={`${t('addedOn', { when })}\n${lastUse}`}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('remove.label', { when })}
            onPress={() => setConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        visible={confirming}
        onClose={() => setConfirming(false)}
        icon="trash-outline"
        hue="red"
        title={t('remove.title')}
        text={t('remove.text')}
        confirmLabel={t('remove.confirm')}
        busy={removal.isPending}
        needsConnection
        onConfirm={() => removal.mutate(passkey.id)}
      />
    </>
  );
}
