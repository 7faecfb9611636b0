import type { TypedNavigator } from '@react-navigation/native';
import type { StackRoutes } from '.';
