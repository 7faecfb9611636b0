import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import logo from '../../../../assets/splash-icon.png';

export function Logo({ size }: { size: number }): ReactElement {
  return <Image source={logo} accessibilityLabel="Reforço" style={{ width: size, height: size }} />;
}
