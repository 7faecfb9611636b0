import { DarkTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/shared/navigation';
import { colors } from '@/shared/theme';

export const Stack = createNativeStackNavigator<StackRoutes>();

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.lime, background: colors.page, card: colors.page },
};
