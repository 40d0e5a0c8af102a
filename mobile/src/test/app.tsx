import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '../create-app';
import { saveCredentials } from '../services/credentials';
import { system } from './phone/phone';
import { apiUrl } from './shop';

let running;

export function quit() {
  running?.unmount();
  running = undefined;
}

/** Starts the app from cold, at a link if given one. `person` was signed in when it last closed. */
export async function launch({ person, path, notifier } = {}) {
  quit();
  if (person) await saveCredentials({ profileId: person.profile.id, token: person.token });
  Linking.getInitialURL.mockResolvedValue(path === undefined ? null : `jabita://${path}`);
  const App = createApp({ apiUrl, notifier });
  running = render(<App />);
}

export const tellApp = (event, data) => act(() => void system.emit(event, data));
export const openLink = (path) => tellApp('url', { url: `jabita://${path}` });

/** Waits for a text, and checks that a phone could draw the screen that it is on. */
export async function see(text) {
  await screen.findAllByText(text);
  expect([screen.toJSON()].flat().flatMap((view) => faultsIn(view))).toEqual([]);
  expect(openModals().length).toBeLessThan(2);
}

export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export const nativeViews = (name) => screen.UNSAFE_root.findAll(({ type }) => type === name);
export const openModals = () => nativeViews('Modal');

/** What a browser forgives and jest's views hide, but React Native refuses. */
function faultsIn({ type, props, children }, isScrolled = false) {
  const scrolls = type === 'RCTScrollView' && !props.horizontal;
  if (scrolls && isScrolled && props.renderItem) return ['A list inside a scroll view'];
  return (children ?? []).flatMap((child) => {
    if (typeof child === 'string') return type === 'Text' ? [] : `"${child}" outside a Text`;
    return faultsIn(child, type !== 'Modal' && (isScrolled || scrolls));
  });
}
