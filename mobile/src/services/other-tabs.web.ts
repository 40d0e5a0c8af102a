/** Calls back when another tab may have changed the session, which all tabs share. */
export function onOtherTabWrite(listener: () => void): void {
  window.addEventListener('storage', listener);
}
