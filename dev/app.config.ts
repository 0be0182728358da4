import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Descant',
  slug: 'descant',
  scheme: 'descant',
  version,
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios', 'web'],
  android: { package: 'org.descant.development' },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
