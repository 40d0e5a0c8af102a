import { QueryStatus } from '@reduxjs/toolkit/query/react';
import type { State } from '../store';

// What a release saved must open in every later one: changing these shapes takes a migration.

/** What belongs to the device outlives a sign-out. */
export type Owner = 'device' | 'account';

const SAVED_SLICES = {
  device: 'device',
  choices: 'account',
  checkout: 'account',
  edits: 'account',
} satisfies Partial<Record<keyof State, Owner>>;
const SLICE_NAMES = Object.keys(SAVED_SLICES) as (keyof typeof SAVED_SLICES)[];

const SAVED_ENDPOINTS: Partial<Record<string, Owner>> = {
  catalog: 'device',
  profile: 'account',
  cart: 'account',
  favorites: 'account',
  recipients: 'account',
  ledger: 'account',
  friends: 'account',
  orders: 'account',
  order: 'account',
  orderEvents: 'account',
  transferInstructions: 'account',
};

/** Undefined for an endpoint whose answers are not saved. */
export function ownerOfEndpoint(endpointName = ''): Owner | undefined {
  return SAVED_ENDPOINTS[endpointName];
}

/** Saved apart from the others, and only when `version` changes, so a tap writes a few bytes. */
export interface Piece {
  owner: Owner;
  name: string;
  value: unknown;
  version: unknown;
}

export function piecesOf(state: State): Piece[] {
  const slices = SLICE_NAMES.map((name) => ({
    owner: SAVED_SLICES[name],
    name,
    value: state[name],
    version: state[name],
  }));
  const queries = Object.entries(state.api.queries).flatMap(([key, query]) => {
    const { endpointName, originalArgs, fulfilledTimeStamp, data } = query ?? {};
    const owner = ownerOfEndpoint(endpointName);
    if (!owner || !data) return [];
    const stamp = { endpointName, originalArgs, fulfilledTimeStamp };
    return [
      { owner, name: `data:${key}`, value: data, version: data },
      { owner, name: `stamp:${key}`, value: stamp, version: fulfilledTimeStamp },
    ];
  });
  return [...slices, ...queries];
}

/** Lays saved pieces over an empty state. A query comes back finished, whatever it was doing. */
export function stateFrom(empty: State, saved: Map<string, object>): State {
  const slices = SLICE_NAMES.map((name) => [name, { ...empty[name], ...saved.get(name) }] as const);
  const queries = [...saved].flatMap(([name, stamp]) => {
    const key = name.replace('stamp:', '');
    const data = saved.get(`data:${key}`);
    return data
      ? [[key, { ...stamp, data, status: QueryStatus.fulfilled, requestId: key }] as const]
      : [];
  });
  return {
    ...empty,
    ...Object.fromEntries(slices),
    api: { ...empty.api, queries: Object.fromEntries(queries) as State['api']['queries'] },
  };
}
