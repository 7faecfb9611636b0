import { limits } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useMe } from '@/shared/api';
import { EmptyState } from '@/shared/components/feedback';
import { useAppNavigation } from '@/shared/navigation';
import { useHomeStrings } from '../../strings';
import type { FilterProps } from './FilterChips';

export function NoCallUps({
  filter,
  onChange,
  compact,
}: FilterProps & { compact: boolean }): ReactElement {
  const t = useHomeStrings();
  const navigation = useAppNavigation();
  const { radiusKm } = useMe();

  if (filter.sport || filter.minPayCents) {
    return (
      <EmptyState
        compact
        icon="funnel-outline"
        title={t('filter.noMatch')}
        action={{ label: t('filter.clear'), onPress: () => onChange({}) }}
      />
    );
  }
  return (
    <EmptyState
      compact={compact}
      icon="radio-outline"
      title={t('nothingNear.title')}
      text={compact ? undefined : t('nothingNear.text', { radiusKm })}
      action={
        radiusKm < limits.radiusKm.max
          ? { label: t('nothingNear.widen'), onPress: () => navigation.navigate('Reach') }
          : { label: t('addSports'), onPress: () => navigation.navigate('EditProfile') }
      }
    />
  );
}
