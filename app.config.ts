import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kinbell',
  slug: 'kinbell',
  scheme: 'kinbell',
  userInterfaceStyle: 'automatic',
};

export default config;
