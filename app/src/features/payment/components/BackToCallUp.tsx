import type { ReactElement } from 'react';
import { Button } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { usePaymentStrings } from '../strings';

export function BackToCallUp({ id }: { id: string }): ReactElement {
  const t = usePaymentStrings();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('backToCallUp')}
      size="large"
      onPress={() => navigation.popTo('CallUp', { id })}
    />
  );
}
