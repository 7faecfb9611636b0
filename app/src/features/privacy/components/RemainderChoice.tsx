import { formatEuros, formatShortEuros, limits } from '@reforco/contract';
import type { ReactElement } from 'react';
import { Notice, RowGroup, ToggleRow } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { Deletion } from '../hooks/useDeletion';
import { usePrivacyStrings } from '../strings';

export function RemainderChoice({ deletion }: { deletion: Deletion }): ReactElement {
  const t = usePrivacyStrings();
  const language = useLanguage();
  const { remainderCents, givingUp, setGivingUp } = deletion;
  const sums = {
    amount: formatEuros(remainderCents, language),
    minimum: formatShortEuros(limits.minPayoutCents, language),
    missing: formatShortEuros(
      Math.max(limits.payCents.min, limits.minPayoutCents - remainderCents),
      language,
    ),
  };
  return (
    <>
      <Notice
        hue="yellow"
        icon="wallet-outline"
        title={t('remainder.title', sums)}
        text={t('remainder.text', sums)}
      />
      <RowGroup>
        <ToggleRow
          title={t('remainder.giveUp', sums)}
          detail={t('remainder.giveUpDetail')}
          value={givingUp}
          onChange={setGivingUp}
        />
      </RowGroup>
    </>
  );
}
