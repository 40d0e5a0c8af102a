import type { InitialState, NavigationState } from '@react-navigation/native';
import type { Account } from '../store/session/open-account';

/** Outlives each account's navigator, to say where the next one starts. */
export class Whereabouts {
  private last?: { wasSignedIn: boolean; state?: NavigationState };

  note({ isSignedIn }: Account, state?: NavigationState): void {
    this.last = { wasSignedIn: isSignedIn, state };
  }

  /** Undefined at launch, when the address decides. */
  startFor({ isSignedIn }: Account): InitialState | undefined {
    const { last } = this;
    if (!last || last.wasSignedIn === isSignedIn) return undefined;
    if (!isSignedIn) return { routes: [{ name: 'Welcome' }] };

    // Someone who signs in goes on from where they were.
    const routes = (last.state?.routes ?? [])
      .filter((route) => route.name !== 'Welcome')
      // The tabs' params name the tab that was first asked for, not the one that is open.
      .map((route) => (route.state ? { ...route, params: undefined } : route));
    return { routes: routes.length > 0 ? routes : [{ name: 'Tabs' }] };
  }
}
