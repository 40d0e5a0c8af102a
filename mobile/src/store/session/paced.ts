/** Acts at once. However many calls follow within the pause become one, at its end. */
export function paced(act: () => unknown, pauseMs: number): () => void {
  let state: 'idle' | 'pausing' | 'due' = 'idle';

  function actThenPause(): void {
    state = 'pausing';
    act();
    setTimeout(() => (state === 'due' ? actThenPause() : (state = 'idle')), pauseMs);
  }

  return () => {
    if (state === 'idle') actThenPause();
    else state = 'due';
  };
}
