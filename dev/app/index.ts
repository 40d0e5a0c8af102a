import { createApp } from '@jabita/mobile/src/create-app';
import { registerRootComponent } from 'expo';
import { createPollingNotifier } from './polling-notifier';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000';

registerRootComponent(createApp({ apiUrl, notifier: createPollingNotifier() }));
