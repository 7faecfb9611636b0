import type { Sport } from '@reforco/contract';
import type { ReactElement } from 'react';
import type { Hue } from '@/shared/theme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

export const sportLooks: Record<Sport, { icon: IconName; hue: Hue }> = {
  soccer: { icon: 'football', hue: 'lime' },
  futsal: { icon: 'football-outline', hue: 'green' },
  padel: { icon: 'tennisball', hue: 'cyan' },
  paddle_tennis: { icon: 'baseball-outline', hue: 'blue' },
  tennis: { icon: 'tennisball-outline', hue: 'yellow' },
  basketball: { icon: 'basketball', hue: 'red' },
  volleyball: { icon: 'aperture-outline', hue: 'blue' },
  other: { icon: 'trophy-outline', hue: 'grey' },
};

export function SportIcon({ sport, size = 32 }: { sport: Sport; size?: number }): ReactElement {
  return <IconDisc size={size} {...sportLooks[sport]} />;
}
