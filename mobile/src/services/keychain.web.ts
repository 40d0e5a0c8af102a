const SECRET = 'jabita.session';

// A browser has no keychain. The content security policy keeps other scripts away from this.
function withLocalStorage<Result>(act: (store: Storage) => Result): Promise<Result> {
  return Promise.resolve().then(() => act(localStorage));
}

export const keychain = {
  read: (): Promise<string | null> => withLocalStorage((store) => store.getItem(SECRET)),
  write: (secret: string): Promise<void> =>
    withLocalStorage((store) => store.setItem(SECRET, secret)),
  clear: (): Promise<void> => withLocalStorage((store) => store.removeItem(SECRET)),
};
