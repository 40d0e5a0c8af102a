import type { Recipient } from '@jabita/core/api/recipients';
import { chose } from './choices';
import { recipientsApi } from './recipients-api';
import type { Thunk } from './store';

// The list is read again after each change, but on a poor connection the next screen opens first.

function editList(edit: (list: Recipient[]) => Recipient[]): Thunk<unknown> {
  return recipientsApi.util.updateQueryData('recipients', undefined, edit);
}

function withSaved(list: Recipient[], saved: Recipient): Recipient[] {
  const others = saved.isDefault ? list.map((other) => ({ ...other, isDefault: false })) : list;
  return [...new Map(others.map((other) => [other.id, other])).set(saved.id, saved).values()];
}

/** A new recipient, or a new default, is who the next order is for. */
export function recipientSaved(saved: Recipient, before?: Recipient): Thunk {
  return (dispatch, getState) => {
    dispatch(editList((list) => withSaved(list, saved)));

    const { id: recipientId, provinceId, isDefault } = saved;
    const isNext = !before || (isDefault && !before.isDefault);
    const hasChosenMoved =
      getState().choices.recipientId === recipientId && before?.provinceId !== provinceId;
    if (isNext || hasChosenMoved) dispatch(chose({ recipientId, provinceId }));
  };
}

export function recipientRemoved(id: string): Thunk<unknown> {
  return editList((list) => list.filter((recipient) => recipient.id !== id));
}
