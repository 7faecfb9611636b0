import { sportNames, type SportProfile } from '@reforco/contract';
import type { ReactElement } from 'react';
import { Row, RowGroup, sportLooks } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { sportDetails } from './sport-details';
import { useAthleteStrings } from './strings';

export function SportList({ sports }: { sports: readonly SportProfile[] }): ReactElement {
  const t = useAthleteStrings();
  const language = useLanguage();
  return (
    <RowGroup title={t('sports')}>
      {sports.map((played) => (
        <Row
          key={played.sport}
          title={sportNames[played.sport][language]}
          detail={sportDetails(played, language)}
          {...sportLooks[played.sport]}
        />
      ))}
    </RowGroup>
  );
}
