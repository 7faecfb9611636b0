import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/shared/components/ui';
import { usePrivacyStrings } from '../strings';

const effects = {
  erased: [
    ['identity', 'person-outline'],
    ['access', 'key-outline'],
    ['words', 'chatbubbles-outline'],
    ['plans', 'calendar-outline'],
  ],
  kept: [
    ['reviews', 'star-outline'],
    ['books', 'receipt-outline'],
  ],
} as const;

export function DeletionEffects({ fate }: { fate: keyof typeof effects }): ReactElement {
  const t = usePrivacyStrings();
  return (
    <RowGroup title={t(`deletion.${fate}`)}>
      {effects[fate].map(([effect, icon]) => (
        <Row
          key={effect}
          icon={icon}
          hue={fate === 'erased' ? 'red' : 'grey'}
          title={t(`deletion.${effect}.title`)}
          detail={t(`deletion.${effect}.detail`)}
        />
      ))}
    </RowGroup>
  );
}
