import type { Profile } from '@jabita/core/api/accounts';
import { createSelector } from '@reduxjs/toolkit';
import { accountApi } from './account-api';
import { devicePreferred, type Preferences } from './device';
import { profileChanged } from './edits';
import type { State, Thunk } from './store';

const selectEntry = accountApi.endpoints.profile.select();

/** With the changes that are still queued. Undefined for a visitor. */
export const selectProfile = createSelector(
  [(state: State) => selectEntry(state).data, (state: State) => state.edits.profile],
  (saved, changes): Profile | undefined => saved && { ...saved, ...changes },
);

function preference<Name extends keyof Preferences>(
  name: Name,
): (state: State) => Preferences[Name] {
  return (state) => (selectProfile(state) ?? state.device)[name];
}

export const selectAppearance = preference('appearance');
export const selectLanguage = preference('language');
export const selectCurrency = preference('currency');

/** Holds at once, offline too, and stays on this phone after sign-out. */
export function prefer(changes: Partial<Preferences>): Thunk {
  return (dispatch) => {
    dispatch(devicePreferred(changes));
    dispatch(profileChanged(changes));
  };
}
