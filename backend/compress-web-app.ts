import { precompress } from './src/pages/precompress';
import { WEB_APP_FOLDER } from './src/paths';

await precompress(WEB_APP_FOLDER);
