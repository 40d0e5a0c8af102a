import { EventEmitter } from 'node:events';
import { mock as emptyMmkv } from 'react-native-mmkv-storage/jest/dist/jest/memoryStore';

/** What the system tells the app, by the name of React Native's or Expo's event. */
export const system = new EventEmitter().setMaxListeners(0);

export function listenToSystem(event, listener) {
  system.on(event, listener);
  return { remove: () => system.off(event, listener) };
}

/** All that lies beyond the native modules. A test sets it up, and reads what the app did to it. */
export const phone = {};

export function resetPhone() {
  emptyMmkv();
  Object.assign(phone, {
    isOnline: true,
    /** The schemes that its apps open. */
    schemes: ['http', 'https', 'tel'],
    permissions: { camera: 'undetermined', notifications: 'undetermined' },
    /** What its owner answers when asked for a permission. */
    answer: 'granted',
    /** What its owner chooses in a picker, if anything. */
    choice: undefined,
    keychain: new Map(),
    files: new Map(),
    clipboard: '',
    notifications: new Map(),
    tappedNotification: null,
    channels: new Map(),
    answers: [],
    browsed: [],
    opened: [],
    shared: [],
    printed: [],
  });
}

export function mmkvContents() {
  return getAllKeysMMKV('default')
    .map((key) => `${key} ${getStringMMKV(key, 'default')}`)
    .join('\n');
}

/** iOS keeps the keychain of an app that is removed. */
export const removeApp = emptyMmkv;
