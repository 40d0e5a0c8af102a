import 'react-native-gesture-handler/jestSetup';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { installExpoModules } from './phone/expo-modules';
import { resetPhone } from './phone/phone';
import { installReactNativeModules } from './phone/react-native-modules';
import { takeWarnings, watchConsole } from './warnings';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

installReactNativeModules();
installExpoModules();

// As on a phone, the app gets React Native's network and Expo's URL. Only tests call `fetch`.
const kept = { URL, URLSearchParams, fetch: node.fetch };
jest.requireActual('react-native/Libraries/Core/setUpXHR');
jest.requireActual('react-native/Libraries/Core/setUpNavigator');
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
Object.assign(globalThis, kept);

// Node has these, and Hermes cannot be counted on for them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'])
  delete Intl[name];
delete Array.prototype.toSorted;

configure({ asyncUtilTimeout: 30_000 });
watchConsole();

beforeEach(() => {
  // A real server answers when it likes, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetPhone();
});

afterEach(async () => {
  await cleanupAsync();
  expect(takeWarnings()).toEqual([]);
});
