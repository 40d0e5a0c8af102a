import { registerRootComponent } from 'expo';
import { RELEASE_API_URL } from './src/config/addresses';
import { createApp } from './src/create-app';

registerRootComponent(createApp({ apiUrl: RELEASE_API_URL }));
