import { chose } from '../choices';
import { profileChanged, qtySet } from '../edits';
import type { State, Thunk } from '../store';

/** Brings what someone did before signing in into their account. */
export function adoptVisit({ choices, edits }: State): Thunk {
  return (dispatch) => {
    dispatch(chose({ provinceId: choices.provinceId }));
    for (const edit of Object.values(edits.cart)) {
      if (edit.qty > 0) dispatch(qtySet({ ...edit, isFromVisitor: true }));
    }
    // Not the currency: Welcome's choice counts only for a new account.
    const { language, appearance } = edits.profile ?? {};
    if (language) dispatch(profileChanged({ language }));
    if (appearance) dispatch(profileChanged({ appearance }));
  };
}
