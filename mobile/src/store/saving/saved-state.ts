import { storage } from '../../services/storage';
import { emptyState, type State } from '../store';
import { piecesOf, stateFrom, type Owner, type Piece } from './format';

const DEVICE_FOLDER = 'v1/device/';
const ACCOUNTS_FOLDER = 'v1/account/';

// The app works online without its storage, so no failure here is worth stopping for.
function ignore(): undefined {
  return undefined;
}

async function removeWhere(isUnwanted: (key: string) => boolean): Promise<void> {
  await storage.remove((await storage.keys()).filter(isUnwanted));
}

export function dropSavedQueries(): Promise<void> {
  return removeWhere((key) => key.includes('/data:')).catch(ignore);
}

/** One account's state on this phone. */
export class SavedState {
  private readonly folders: Record<Owner, string>;
  private readonly savedVersions = new Map<string, unknown>();
  private readonly writes = new Map<string, Promise<void>>();

  constructor(accountKey: string) {
    this.folders = { device: DEVICE_FOLDER, account: `${ACCOUNTS_FOLDER}${accountKey}/` };
  }

  /** Also removes whatever any other account left behind. */
  async load(): Promise<State> {
    await removeWhere((key) => key.startsWith(ACCOUNTS_FOLDER) && !this.nameIn(key)).catch(ignore);

    const keys = (await storage.keys().catch(ignore)) ?? [];
    const saved = new Map<string, object>();
    await Promise.all(keys.map((key) => this.readInto(saved, key).catch(ignore)));
    const state = stateFrom(emptyState(), saved);
    for (const { name, version } of piecesOf(state)) this.savedVersions.set(name, version);
    return state;
  }

  save(state: State): void {
    for (const piece of piecesOf(state)) {
      if (this.savedVersions.get(piece.name) !== piece.version)
        this.writes.set(piece.name, this.write(piece));
    }
  }

  written(): Promise<unknown> {
    return Promise.all(this.writes.values());
  }

  private nameIn(key: string): string | undefined {
    const folder = Object.values(this.folders).find((prefix) => key.startsWith(prefix));
    return folder && key.slice(folder.length);
  }

  private async readInto(saved: Map<string, object>, key: string): Promise<void> {
    const name = this.nameIn(key);
    const value: unknown = name && JSON.parse((await storage.read(key)) ?? '');
    if (name && value && typeof value === 'object') saved.set(name, value);
  }

  private async write({ owner, name, value, version }: Piece): Promise<void> {
    const key = this.folders[owner] + name;
    this.savedVersions.set(name, version);
    // An older copy must not outlive a failed write: it could bring back an edit already sent.
    await storage
      .write(key, JSON.stringify(value))
      .catch(() => storage.remove([key]).catch(ignore));
  }
}
