import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Reforço',
  slug: 'reforco',
  scheme: 'reforco',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  experiments: { reactCompiler: true },
};

export default config;
