import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listenToSystem, phone, system } from './phone';

const READABLE_PICTURE = readFileSync(join(__dirname, '../../../assets/favicon.png'));

async function permission(name) {
  const status = phone.permissions[name];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

function askFor(name) {
  if (phone.permissions[name] === 'undetermined') phone.permissions[name] = phone.answer;
  return permission(name);
}

async function pick() {
  return { canceled: !phone.choice, assets: phone.choice ? [phone.choice] : null };
}

/** Names its result after what was asked for, as in `1600-wide.jpeg`. */
function manipulate() {
  let size = 'whole';
  async function saveAsync({ format }) {
    const uri = `file:///cache/${size}.${format}`;
    phone.files.set(uri, READABLE_PICTURE);
    return { uri };
  }
  return {
    resize: ({ width, height }) => (size = width ? `${width}-wide` : `${height}-high`),
    renderAsync: async () => ({ saveAsync }),
  };
}

export const expoModules = {
  ExpoClipboard: { setStringAsync: async (text) => Boolean((phone.clipboard = text)) },
  ExpoCrypto: {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  },
  ExpoDocumentPicker: { getDocumentAsync: pick },
  ExpoGo: null,
  ExpoImageManipulator: { manipulate },
  ExpoLocalization: { getLocales: () => [{ languageCode: 'es', regionCode: 'ES' }] },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: () => askFor('camera'),
    launchCameraAsync: pick,
    launchImageLibraryAsync: pick,
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: () => permission('notifications'),
    requestPermissionsAsync: () => askFor('notifications'),
  },
  ExpoNotificationPresenter: {
    dismissAllNotificationsAsync: async () => phone.notifications.clear(),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      void phone.notifications.set(identifier, { identifier, content, trigger }),
  },
  ExpoNotificationsEmitter: {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    addListener: listenToSystem,
    emit: (event, data) => system.emit(event, data),
    getLastNotificationResponse: () => phone.tappedNotification,
    clearLastNotificationResponse: () => (phone.tappedNotification = null),
  },
  ExpoPrint: { print: jest.fn(async ({ html }) => void phone.printed.push(html)) },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => phone.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void phone.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
  },
  ExpoWebBrowser: {
    async openBrowserAsync(url) {
      phone.browsed.push(url);
      return { type: 'opened' };
    },
    // Only iOS has this. On Android the library opens a browser and waits for a link.
    openAuthSessionAsync(url) {
      phone.browsed.push(url);
      return new Promise((resolve) => listenToSystem('authSessionEnded', resolve));
    },
  },
};

/** Any module not listed here stays jest-expo's own. */
export function installExpoModules() {
  const core = jest.requireMock('expo-modules-core');
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const fromPreset = core[lookUp];
    core[lookUp] = (name) => (name in expoModules ? expoModules[name] : fromPreset(name));
  }
}
