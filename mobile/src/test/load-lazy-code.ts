import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const SCREENS = join(__dirname, '../screens');

// With no cache, Babel takes longer over these than a test waits for a screen.
jest.requireActual('react-native-reanimated-carousel');
for (const file of readdirSync(SCREENS, { recursive: true }))
  if (file.endsWith('Screen.tsx')) jest.requireActual(join(SCREENS, file));
