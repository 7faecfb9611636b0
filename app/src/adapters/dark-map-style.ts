import type { MapStyleElement } from 'react-native-maps';
import { type Color, colors } from '@/shared/theme';

function paint(featureType: string, elementType: string, color: Color): MapStyleElement {
  return { featureType, elementType, stylers: [{ color: colors[color] }] };
}

function hide(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Sports grounds keep their names, since they are what a pin is dropped on. */
export const darkMapStyle: MapStyleElement[] = [
  paint('all', 'geometry', 'card'),
  paint('all', 'labels.text.fill', 'grey'),
  paint('all', 'labels.text.stroke', 'page'),
  paint('road', 'geometry', 'raised'),
  paint('poi.sports_complex', 'geometry', 'raised'),
  paint('water', 'geometry', 'page'),
  hide('all', 'labels.icon'),
  hide('poi.business', 'all'),
  hide('transit', 'all'),
];
