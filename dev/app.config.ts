import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

/** The app's own config, with its files found from here, and served at the root. */
export default function practiceConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const release = readFileSync(join(projectRoot, '../mobile/app.json'), 'utf8');
  const { expo } = JSON.parse(release.replaceAll('"./', '"../mobile/')) as { expo: ExpoConfig };
  return { ...expo, experiments: { ...expo.experiments, baseUrl: '' } };
}
