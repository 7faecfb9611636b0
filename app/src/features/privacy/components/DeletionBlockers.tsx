import { type DeletionBlocker, formatEuros, sportNames } from '@reforco/contract';
import type { ReactElement } from 'react';
import { type IconName, Notice, Row, RowGroup } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import type { Hue } from '@/shared/theme';
import { useTimeFormat } from '@/shared/time';
import { usePrivacyStrings } from '../strings';

const looks: Record<DeletionBlocker['kind'], { icon: IconName; hue: Hue }> = {
  pay_held: { icon: 'lock-closed-outline', hue: 'cyan' },
  match_unconfirmed: { icon: 'lock-closed-outline', hue: 'cyan' },
  dispute_open: { icon: 'alert-circle-outline', hue: 'red' },
  payment_pending: { icon: 'hourglass-outline', hue: 'yellow' },
  payout_pending: { icon: 'arrow-up', hue: 'yellow' },
  balance: { icon: 'wallet-outline', hue: 'lime' },
};

/** Navigates to `callUp`, or to the wallet when `callUp` is null. */
function BlockerRow({ kind, amountCents, callUp, clearsAt }: DeletionBlocker): ReactElement {
  const t = usePrivacyStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const navigation = useAppNavigation();
  const game =
    callUp &&
    `${sportNames[callUp.sport][language]} · ${time.dayAndClock(callUp.startsAt, callUp.timeZone)}`;
  const nextStep = t(`blockers.${kind}.nextStep`, {
    when: clearsAt ? time.deadline(clearsAt) : '',
  });
  return (
    <Row
      {...looks[kind]}
      title={`${t(`blockers.${kind}.title`)}: ${formatEuros(amountCents, language)}`}
      detail={game ? `${game}\n${nextStep}` : nextStep}
      onPress={() =>
        callUp
          ? navigation.push('CallUp', { id: callUp.id })
          : navigation.popTo('Tabs', { screen: 'Wallet' })
      }
    />
  );
}

export function DeletionBlockers({ blockers }: { blockers: DeletionBlocker[] }): ReactElement {
  const t = usePrivacyStrings();
  const onlyBalance = blockers.every(({ kind }) => kind === 'balance');
  return (
    <>
      <Notice
        hue="yellow"
        title={t(onlyBalance ? 'blockers.withdraw' : 'blockers.pending')}
        text={t('blockers.why')}
      />
      <RowGroup>
        {blockers.map((blocker) => (
          <BlockerRow key={`${blocker.kind} ${blocker.callUp?.id}`} {...blocker} />
        ))}
      </RowGroup>
    </>
  );
}
