import { type CallUpFilter, formatShortEuros, sportNames } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { useMe } from '@/shared/api';
import { MenuSheet } from '@/shared/components/layout';
import { Chip, ChipRow, sportLooks } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useHomeStrings } from '../../strings';

const minimumPays = [undefined, 1000, 1500, 2000, 2500, 3000, 5000];

export interface FilterProps {
  filter: CallUpFilter;
  onChange: (filter: CallUpFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterProps): ReactElement {
  const t = useHomeStrings();
  const language = useLanguage();
  const { sports } = useMe();
  const [choosingPay, setChoosingPay] = useState(false);
  const { minPayCents } = filter;
  const orMore = (cents: number): string =>
    t('filter.orMore', { pay: formatShortEuros(cents, language) });

  return (
    <>
      <ChipRow>
        <Chip
          role="radio"
          label={t('filter.all')}
          selected={!filter.sport}
          onPress={() => onChange({ minPayCents })}
        />
        {sports.map(({ sport }) => (
          <Chip
            key={sport}
            role="radio"
            icon={sportLooks[sport].icon}
            label={sportNames[sport][language]}
            selected={sport === filter.sport}
            onPress={() => onChange({ sport, minPayCents })}
          />
        ))}
        <Chip
          role="button"
          icon="options-outline"
          label={minPayCents ? orMore(minPayCents) : t('filter.minPay')}
          selected={Boolean(minPayCents)}
          onPress={() => setChoosingPay(true)}
        />
      </ChipRow>
      <MenuSheet
        visible={choosingPay}
        onClose={() => setChoosingPay(false)}
        title={t('filter.minPayTitle')}
        items={minimumPays.map((cents) => ({
          label: cents ? orMore(cents) : t('filter.anyPay'),
          selected: cents === minPayCents,
          onPress: () => onChange({ ...filter, minPayCents: cents }),
        }))}
      />
    </>
  );
}
