import { useNavigation } from '@react-navigation/native';
import type { DisputeCase } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { Card, Icon, Text, Touchable } from '@/shared/components/ui';
import { useOpenDisputes } from '../../hooks/useCases';
import { CaseHeading } from './CaseHeading';
import { sides, Statement } from './Statement';
import { useDisputeStrings } from './strings';
import { VerdictButtons } from './VerdictButtons';

function DisputeCard({ dispute }: { dispute: DisputeCase }): ReactElement {
  const t = useDisputeStrings();
  const navigation = useNavigation();
  const names = sides.map((side) => dispute[side].displayName).join(', ');
  return (
    <Card feature role="group" aria-label={names} className="gap-3">
      <Touchable
        onPress={() => navigation.navigate('Dispute', { id: dispute.id })}
        className="gap-3"
      >
        <CaseHeading dispute={dispute} />
        <View className="gap-2">
          {sides.map((side) => (
            <Statement key={side} dispute={dispute} side={side} numberOfLines={3} />
          ))}
        </View>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" tone="blue" className="shrink">
            {t('more')}
          </Text>
          <Icon name="chevron-forward" size={16} tone="blue" />
        </View>
      </Touchable>
      <VerdictButtons dispute={dispute} />
    </Card>
  );
}

export function DisputeList(): ReactElement {
  const t = useDisputeStrings();
  const disputes = useOpenDisputes();
  return (
    <PagedList
      query={disputes}
      renderItem={(dispute) => <DisputeCard dispute={dispute} />}
      empty={<EmptyState icon="checkmark-done" title={t('emptyTitle')} text={t('emptyText')} />}
    />
  );
}
