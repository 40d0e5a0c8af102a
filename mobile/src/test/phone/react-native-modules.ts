import { AppState, Dimensions, Linking, NativeModules } from 'react-native';
import { networkModules } from './network';
import { listenToSystem, phone } from './phone';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

const modules = {
  ...networkModules,
  // Asked only when MMKV's bindings are missing.
  MMKVStorage: { install: jest.fn(() => false) },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async (url) => url.startsWith('data:'),
    open: jest.fn(async (content) => {
      phone.shared.push(content);
      return { success: true };
    }),
  },
};

async function openUrl(url) {
  if (!phone.schemes.includes(url.split(':')[0])) throw new Error(`No app opens ${url}`);
  phone.opened.push(url);
}

export function installReactNativeModules() {
  for (const [name, module] of Object.entries(modules)) {
    NativeModules[name] ??= {};
    Object.assign(NativeModules[name], { addListener() {}, removeListeners() {} }, module);
  }
  Dimensions.set({ window: SCREEN, screen: SCREEN });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation(listenToSystem);
  Linking.addEventListener.mockImplementation(listenToSystem);
  Linking.openURL.mockImplementation(openUrl);
  Linking.openSettings.mockImplementation(async () => void phone.opened.push('settings'));
}
