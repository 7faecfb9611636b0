import type { DisputeCase, Ruling } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ChoiceTiles, Notice } from '@/shared/components/ui';
import { resolveDispute } from '../../api/support-api';
import { useStakes } from '../../hooks/useStakes';
import { DecisionButton } from '../DecisionButton';
import { useDisputeStrings } from './strings';

interface VerdictButtonsProps {
  dispute: DisputeCase;
  onResolved?: () => void;
}

export function VerdictButtons({ dispute, onResolved }: VerdictButtonsProps): ReactElement {
  const t = useDisputeStrings();
  const textValues = useStakes(dispute);
  const [wasAbsent, setWasAbsent] = useState<boolean>();
  const refundVerdict = wasAbsent ? 'no_show' : 'refund';

  async function submitRuling(ruling: Ruling): Promise<void> {
    await resolveDispute(dispute.id, ruling);
    onResolved?.();
  }

  if (dispute.actions.length === 0) return <Notice hue="yellow" text={t('ownCase')} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      <DecisionButton
        icon="arrow-undo-outline"
        hue="cyan"
        label={t('refund.label')}
        text={t('refund.text', textValues)}
        confirmLabel={t('refund.confirm', textValues)}
        doneText={t(`verdict.${refundVerdict}`, textValues)}
        disabledReason={wasAbsent === undefined ? t('refund.unanswered') : null}
        decide={(note) => submitRuling({ verdict: refundVerdict, note })}
      >
        <ChoiceTiles
          label={t('refund.question')}
          options={[
            { value: true, label: t('refund.absent'), caption: t('refund.absentCaption') },
            { value: false, label: t('refund.present'), caption: t('refund.presentCaption') },
          ]}
          selected={[wasAbsent]}
          onPress={setWasAbsent}
        />
      </DecisionButton>
      <DecisionButton
        icon="lock-open-outline"
        hue="lime"
        label={t('release.label')}
        text={t('release.text', textValues)}
        confirmLabel={t('release.confirm', textValues)}
        doneText={t('verdict.release', textValues)}
        decide={(note) => submitRuling({ verdict: 'release', note })}
      />
    </View>
  );
}
