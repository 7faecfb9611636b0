import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Hue, ring, textTone, wash } from '@/shared/theme';
import { Icon, type IconName } from './Icon';

interface DiscProps {
  hue: Hue;
  size: number;
  children: ReactNode;
}

export function Disc({ hue, size, children }: DiscProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border"
      style={{ width: size, height: size, backgroundColor: wash(hue), borderColor: ring(hue) }}
    >
      {children}
    </View>
  );
}

interface IconDiscProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
}

export function IconDisc({ icon, hue = 'lime', size = 40 }: IconDiscProps): ReactElement {
  return (
    <Disc hue={hue} size={size}>
      <Icon name={icon} size={Math.round(size / 2)} tone={textTone(hue)} />
    </Disc>
  );
}
