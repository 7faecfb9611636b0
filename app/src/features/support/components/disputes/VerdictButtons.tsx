import type { DisputeCase } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ChoiceTiles, Notice } from '@/shared/components/ui';
import { resolveDispute } from '../../api/support-api';
import { useStakes } from '../../hooks/useStakes';
import { DecisionButton } from '../DecisionButton';
import { useDisputeStrings } from './strings';

function RefundButton({ dispute }: { dispute: DisputeCase }): ReactElement {
  const t = useDisputeStrings();
  const stakes = useStakes(dispute);
  const [absent, setAbsent] = useState<boolean>();
  const verdict = absent ? 'no_show' : 'refund';
  return (
    <DecisionButton
      icon="arrow-undo-outline"
      hue="cyan"
      label={t('refund.label')}
      text={t('refund.text', stakes)}
      confirmLabel={t('refund.confirm', stakes)}
      doneText={t(`verdict.${verdict}`, stakes)}
      unanswered={absent === undefined ? t('refund.unanswered') : null}
      decide={(note) => resolveDispute(dispute.id, { verdict, note })}
    >
      <ChoiceTiles
        label={t('refund.question')}
        options={[
          { value: true, label: t('refund.absent'), caption: t('refund.absentCaption') },
          { value: false, label: t('refund.present'), caption: t('refund.presentCaption') },
        ]}
        selected={[absent]}
        onPress={setAbsent}
      />
    </DecisionButton>
  );
}

export function VerdictButtons({ dispute }: { dispute: DisputeCase }): ReactElement {
  const t = useDisputeStrings();
  const stakes = useStakes(dispute);
  if (dispute.actions.length === 0) return <Notice hue="yellow" text={t('ownCase')} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      <RefundButton dispute={dispute} />
      <DecisionButton
        icon="lock-open-outline"
        hue="lime"
        label={t('release.label')}
        text={t('release.text', stakes)}
        confirmLabel={t('release.confirm', stakes)}
        doneText={t('verdict.release', stakes)}
        decide={(note) => resolveDispute(dispute.id, { verdict: 'release', note })}
      />
    </View>
  );
}
