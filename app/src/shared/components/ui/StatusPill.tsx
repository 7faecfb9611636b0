import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { Badge } from './Badge';
import { Pulse } from './Pulse';
import { type ShownState, stateLooks } from './state-looks';

export function StatusPill({ state }: { state: ShownState }): ReactElement {
  const language = useLanguage();
  const look = stateLooks[state];
  const dot = (
    <View className="size-1.5 rounded-full" style={{ backgroundColor: colors[look.hue] }} />
  );
  return (
    <Badge
      label={look[language]}
      hue={look.hue}
      leading={state === 'in_progress' ? <Pulse>{dot}</Pulse> : dot}
    />
  );
}
