import {
  combineSlices,
  configureStore,
  type Store as ReduxStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { api, type StoreServices } from './api';
import { checkout } from './checkout';
import { choices } from './choices';
import { connection } from './connection';
import { device } from './device';
import { edits } from './edits';
import { handover } from './handover';
import { keepOutdated } from './saving/keep-outdated';
import { toast } from './toast';

const reducer = combineSlices(api, checkout, choices, connection, device, edits, handover, toast);

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, StoreServices, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, State, StoreServices, UnknownAction>;
export type Store = ReduxStore<State> & { dispatch: Dispatch };

export function emptyState(): State {
  return reducer(undefined, { type: 'store/opened' });
}

export function createStore(preloadedState: State, services: StoreServices): Store {
  return configureStore({
    reducer,
    preloadedState,
    // The two checks would walk the whole catalog at every tap.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(keepOutdated, api.middleware),
  });
}

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
