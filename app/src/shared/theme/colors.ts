import { palette } from '@reforco/contract';

/** The same values that Tailwind's colour classes are made from. */
export const colors = palette;
export type Color = keyof typeof colors;

/** The colours that carry a meaning, and so come as a wash, a ring and a text tone. */
export type Hue = 'lime' | 'cyan' | 'blue' | 'green' | 'yellow' | 'red' | 'grey';

export function withOpacity(color: Color, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colors[color] + alpha.padStart(2, '0');
}

export function wash(hue: Hue): string {
  return withOpacity(hue, 0.12);
}

export function ring(hue: Hue): string {
  return withOpacity(hue, 0.27);
}

/** Red is too dark to read on its own wash, so red text is coral. */
export function textTone(hue: Hue): Color {
  return hue === 'red' ? 'coral' : hue;
}
