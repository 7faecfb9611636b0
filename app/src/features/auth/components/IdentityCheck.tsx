import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '@/shared/components/layout';
import { Text } from '@/shared/components/ui';
import { AboveSheets, useIsTopmost } from '@/shared/navigation/above-sheets';
import { type IdentityCheckState, useIdentityCheck } from '../hooks/useIdentityCheck';
import { useAuthStrings } from '../strings';
import { CodeForm } from './CodeForm';

/** Mounted at the root and in every open sheet. Only the topmost instance renders. */
function CodeSheet({ isPending, email, submitCode, cancelCheck }: IdentityCheckState): ReactNode {
  const t = useAuthStrings();
  const isTopmost = useIsTopmost();
  if (!isPending || !isTopmost) return null;
  return (
    <AboveSheets value={null}>
      <Sheet title={t('identity.title')} icon="shield-checkmark-outline" onClose={cancelCheck}>
        <Text variant="supporting" tone="grey">
          {t('identity.why', { email })}
        </Text>
        <CodeForm email={email} submitLabel={t('identity.confirm')} redeem={submitCode} />
      </Sheet>
    </AboveSheets>
  );
}

/** Prompts for a new code whenever a request from `children` requires a recent sign-in. */
export function IdentityCheck({ children }: { children: ReactNode }): ReactElement {
  const identityCheck = useIdentityCheck();
  const sheet = <CodeSheet {...identityCheck} />;
  return (
    <AboveSheets value={sheet}>
      {children}
      {sheet}
    </AboveSheets>
  );
}
