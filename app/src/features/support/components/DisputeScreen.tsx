import { useNavigation } from '@react-navigation/native';
import type { DisputeCase } from '@reforco/contract';
import { Fragment, type ReactElement } from 'react';
import { QueryView } from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { Card, Notice, PersonCard, Quote, SectionHeading } from '@/shared/components/ui';
import type { ScreenProps } from '@/shared/navigation';
import { useDispute } from '../hooks/useCases';
import { useStakes } from '../hooks/useStakes';
import { CaseHeading } from './disputes/CaseHeading';
import { sides, Statement } from './disputes/Statement';
import { useDisputeStrings } from './disputes/strings';
import { Timeline } from './disputes/Timeline';
import { Transcript } from './disputes/Transcript';
import { VerdictButtons } from './disputes/VerdictButtons';

function CaseFile({ dispute }: { dispute: DisputeCase }): ReactElement {
  const t = useDisputeStrings();
  const navigation = useNavigation();
  const stakes = useStakes(dispute);
  const { verdict, judgeName, note } = dispute;
  return (
    <>
      <Card feature className="gap-3">
        <CaseHeading dispute={dispute} />
        {verdict && (
          <>
            <Notice hue="green" text={t(`verdict.${verdict}`, stakes)} />
            <Quote
              source={judgeName ? t('decidedBy', { name: judgeName }) : t('event.decided')}
              text={note}
            />
          </>
        )}
      </Card>
      {sides.map((side) => (
        <Fragment key={side}>
          <SectionHeading title={t(side)} />
          <PersonCard
            person={dispute[side]}
            as={side}
            onPress={() => navigation.navigate('PublicProfile', { userId: dispute[side].id })}
          >
            <Statement dispute={dispute} side={side} />
          </PersonCard>
        </Fragment>
      ))}
      <SectionHeading title={t('timeline')} />
      <Timeline dispute={dispute} />
      {!verdict && (
        <>
          <SectionHeading title={t('chat.title')} />
          <Transcript callUp={dispute.callUp} />
        </>
      )}
    </>
  );
}

export function DisputeScreen({ route, navigation }: ScreenProps<'Dispute'>): ReactElement {
  const t = useDisputeStrings();
  const query = useDispute(route.params.id);
  return (
    <BackScreen
      title={t('title')}
      onRefresh={query.refetch}
      footer={
        query.data?.state === 'open' && (
          <VerdictButtons dispute={query.data} onResolved={navigation.goBack} />
        )
      }
    >
      <QueryView query={query}>{(dispute) => <CaseFile dispute={dispute} />}</QueryView>
    </BackScreen>
  );
}
