import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/shared/api';
import { useCommonStrings } from '@/shared/components/strings';
import { type Action, Button, Text } from '@/shared/components/ui';

interface DecisionProps {
  no: Action;
  yes: Action;
  whyNotYes?: string;
}

/** Two answers side by side, with one line beneath for why either is disabled. */
export function Decision({ no, yes, whyNotYes }: DecisionProps): ReactElement {
  const common = useCommonStrings();
  const online = useOnline();
  const reason = online ? whyNotYes : common('offline.reason');
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <Button {...no} variant="secondary" size="small" disabled={!online} className="grow" />
        <Button
          {...yes}
          variant="tinted"
          size="small"
          disabled={Boolean(reason)}
          className="grow"
        />
      </View>
      {reason ? (
        <Text variant="caption" tone="grey" className="text-center">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}
