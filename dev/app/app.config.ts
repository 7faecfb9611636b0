import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const appRoot = path.join(__dirname, '../../app');
const { _internal, ...release } = getConfig(appRoot).exp;

const config: ExpoConfig = {
  ...release,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: path.join(appRoot, 'assets/favicon.png') },
};

export default config;
