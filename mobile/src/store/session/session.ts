import type { Session as OpenedSession } from '@jabita/core/api/accounts';
import {
  type Credentials,
  dropCredentials,
  loadCredentials,
  saveCredentials,
} from '../../services/credentials';
import { revokeToken } from '../../services/http';
import { onOtherTabWrite } from '../../services/other-tabs';
import { accountApi } from '../account-api';
import { devicePreferred } from '../device';
import { selectAppearance, selectLanguage } from '../profile';
import { dropSavedQueries } from '../saving/saved-state';
import type { State } from '../store';
import { toastShown, type Toast } from '../toast';
import { adoptVisit } from './adopt-visit';
import { openAccount, type Account } from './open-account';

type CarryOver = (last: State, next: Account) => void;

/** Knows who is using the app, and replaces their `Account` when that changes. */
export class Session {
  private account?: Account;
  private credentials: Credentials | null = null;
  private deletion?: Promise<void>;
  private lastSwitch = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly apiUrl: string) {
    onOtherTabWrite?.(() => void this.switchTo(loadCredentials));
  }

  current = (): Account | undefined => this.account;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): Promise<void> {
    return this.inTurn(async () => {
      this.credentials = await loadCredentials();
      this.show(await this.open());
    });
  }

  stop(): void {
    this.account?.close();
  }

  signIn({ token, profile }: OpenedSession): Promise<void> {
    const save = (): Promise<Credentials> => saveCredentials({ token, profileId: profile.id });
    return this.switchTo(save, (visit, { store: { dispatch } }) => {
      dispatch(
        accountApi.util.upsertQueryEntries([
          { endpointName: 'profile', arg: undefined, value: profile },
        ]),
      );
      dispatch(adoptVisit(visit));
    });
  }

  /** Forgets the account at once, with or without a connection. */
  signOut(): Promise<void> {
    if (this.credentials) revokeToken(this.apiUrl, this.credentials.token);
    return this.forget();
  }

  /** Forgets the account, with a goodbye, if this request to delete it succeeds. */
  forgetOnceDeleted(request: Promise<unknown>, goodbye: string): void {
    this.deletion = request.then(
      () => this.forget({ text: goodbye }),
      () => undefined,
    );
  }

  /** For a session that the server has already ended. */
  private async forget(parting?: Toast): Promise<void> {
    const ended = this.credentials;
    if (!ended) return;
    this.stop();
    const drop = (): Promise<Credentials | null> => dropCredentials(ended);
    await this.switchTo(drop, (last, { isSignedIn, store: { dispatch } }) => {
      if (isSignedIn) return;
      dispatch(
        devicePreferred({ language: selectLanguage(last), appearance: selectAppearance(last) }),
      );
      if (parting) dispatch(toastShown(parting));
    });
  }

  /** After a crash, which a damaged copy of the server's data may have caused. Edits are kept. */
  restartAfresh(): Promise<void> {
    return this.inTurn(async () => {
      this.stop();
      await dropSavedQueries();
      this.show(await this.open());
    });
  }

  private async expire(): Promise<void> {
    // A deleted account's socket can close before the deletion is answered.
    await this.deletion;
    await this.forget({ failure: { code: 'unauthorized' } });
  }

  private open(): Promise<Account> {
    return openAccount(this.apiUrl, this.credentials, () => void this.expire());
  }

  private switchTo(
    whoIsNext: () => Promise<Credentials | null>,
    carryOver?: CarryOver,
  ): Promise<void> {
    return this.inTurn(async () => {
      const credentials = await whoIsNext();
      if (credentials?.token === this.credentials?.token) return;

      const last = this.account?.store.getState();
      this.stop();
      this.credentials = credentials;
      const account = await this.open();
      if (last) carryOver?.(last, account);
      this.show(account);
    });
  }

  /** Two switches that overlapped would leave an account open that nothing closes. */
  private inTurn(change: () => Promise<void>): Promise<void> {
    this.lastSwitch = this.lastSwitch.then(change, change);
    return this.lastSwitch;
  }

  private show(account: Account): void {
    this.account = account;
    for (const listener of this.listeners) listener();
  }
}
