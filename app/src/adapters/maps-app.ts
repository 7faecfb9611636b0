import { Linking, Platform } from 'react-native';
import type { Destination } from '@/shared/adapters';

export async function openInMaps({ name, lat, lng }: Destination): Promise<void> {
  const point = `${lat},${lng}`;
  // Android takes the label from between brackets, so it can hold none of its own.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${point}&q=${label}`
      : `geo:${point}?q=${point}(${label})`,
  );
}
