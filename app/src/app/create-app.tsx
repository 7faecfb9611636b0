import '../../global.css';
import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export function createApp(): ComponentType {
  return function App(): ReactElement {
    return <SafeAreaProvider />;
  };
}
