interface Closable {
  close(): unknown;
}

export type Keep = <Thing extends Closable>(thing: Thing) => Thing;

/** Gives one `close` for all that `open` keeps, newest first. A failure to open closes it too. */
export async function openTogether<Opened>(
  open: (keep: Keep) => Promise<Opened>,
): Promise<Opened & { close(): Promise<void> }> {
  const kept: Closable[] = [];
  const keep: Keep = (thing) => {
    kept.unshift(thing);
    return thing;
  };
  async function close(): Promise<void> {
    for (const thing of kept.splice(0)) await thing.close();
  }

  try {
    return { ...(await open(keep)), close };
  } catch (error) {
    await close();
    throw error;
  }
}
