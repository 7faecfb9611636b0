import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

/** For expo-font. Each comes by its own path, which keeps its siblings out of the bundle. */
export const fonts = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

/** Android picks a loaded font by family alone, so a weight is a family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const satisfies Record<string, keyof typeof fonts>;
export type Weight = keyof typeof fontFamilies;

type Face = TextStyle & { fontSize: number };

function face(fontSize: number, lineHeight: number, weight: Weight, letterSpacing = 0): Face {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight], letterSpacing };
}

export const typeScale = {
  hero: face(34, 40, 'heavy', -1),
  figure: face(28, 34, 'bold', -0.5),
  screenTitle: face(28, 34, 'heavy', -0.5),
  title: face(24, 30, 'bold', -0.3),
  sheetTitle: face(22, 27, 'heavy', -0.3),
  barTitle: face(20, 24, 'bold', -0.2),
  section: face(18, 24, 'semibold'),
  amount: face(18, 24, 'heavy'),
  cardTitle: face(16, 22, 'bold'),
  body: face(16, 24, 'regular'),
  supporting: face(14, 20, 'regular'),
  label: face(13, 18, 'semibold'),
  caption: face(12, 16, 'regular'),
  overline: { ...face(12, 16, 'semibold', 0.6), textTransform: 'uppercase' },
  tiny: face(11, 14, 'semibold'),
} satisfies Record<string, Face>;
export type TextVariant = keyof typeof typeScale;
