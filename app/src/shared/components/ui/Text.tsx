import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  type Color,
  colors,
  fontFamilies,
  type TextVariant,
  typeScale,
  type Weight,
} from '@/shared/theme';

/** Large system text may double a size, but takes none beyond this many points. */
const LARGEST_SIZE = 42;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Color;
  weight?: Weight;
  /** Digits of equal width, for money and countdowns. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'white',
  weight,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const face = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, LARGEST_SIZE / face.fontSize)}
      style={[
        face,
        { color: colors[tone] },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
