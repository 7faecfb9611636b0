import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const { _internal, ...release } = getConfig(path.join(__dirname, '../../app'), {
  skipPlugins: true,
}).exp;

const config: ExpoConfig = { ...release, platforms: ['ios', 'android', 'web'] };

export default config;
