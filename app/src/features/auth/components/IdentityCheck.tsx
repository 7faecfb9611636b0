import type { ReactElement, ReactNode } from 'react';
import { useIdentityCheckDue } from '@/shared/api/identity-check';
import { Sheet } from '@/shared/components/layout';
import { Text } from '@/shared/components/ui';
import { AboveSheets, useIsTopmost } from '@/shared/navigation/above-sheets';
import { useIdentityCheck } from '../hooks/useIdentityCheck';
import { useAuthStrings } from '../strings';
import { CodeForm } from './CodeForm';

function CodeSheet(): ReactElement {
  const t = useAuthStrings();
  const { email, confirm, giveUp } = useIdentityCheck();
  return (
    <AboveSheets value={null}>
      <Sheet title={t('identity.title')} icon="shield-checkmark-outline" onClose={giveUp}>
        <Text variant="supporting" tone="grey">
          {t('identity.why', { email })}
        </Text>
        <CodeForm email={email} submitLabel={t('identity.confirm')} redeem={confirm} />
      </Sheet>
    </AboveSheets>
  );
}

function CodeSheetWhenDue(): ReactNode {
  const topmost = useIsTopmost();
  return useIdentityCheckDue() && topmost && <CodeSheet />;
}

/** Asks for a fresh code whenever a request from any screen inside needs a recent sign-in. */
export function IdentityCheck({ children }: { children: ReactNode }): ReactElement {
  const sheet = <CodeSheetWhenDue />;
  return (
    <AboveSheets value={sheet}>
      {children}
      {sheet}
    </AboveSheets>
  );
}
