import type { State, Store } from '../store';

/** Calls back each time that the selected value changes, for as long as the store lives. */
export function watch<Value>(
  store: Store,
  select: (state: State) => Value,
  onChange: (value: Value) => void,
): void {
  let last = select(store.getState());
  store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    onChange(value);
  });
}
