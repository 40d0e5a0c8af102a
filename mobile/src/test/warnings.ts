import { format } from 'node:util';

// react-native-modal still calls it, and React Native still answers.
const NOT_OURS = /^InteractionManager has been deprecated/;

const warnings = [];

export function watchConsole() {
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
}

/** Whatever is left untaken when a test ends fails it. */
export function takeWarnings() {
  return warnings.splice(0).filter((warning) => !NOT_OURS.test(warning));
}
