import MiniSearch from 'minisearch';
import { fold } from './text';

export interface Searchable {
  id: string;
  nameEs: string;
  nameEn: string;
  keywords: string[];
}

const CHUNK = 40;
const LINKING_WORDS = new Set('de del en con para y el la of in with for and the'.split(' '));
const PLURAL_ENDING = /(?<=[a-z]{3})e?s\b/g;

/** "Leche de polvo" must find "Leche en polvo", but a lone "de" may be the start of "detergente". */
function wordsOf(typed: string): string {
  const words = fold(typed).split(' ');
  const telling = words.filter((word) => !LINKING_WORDS.has(word));
  return (telling.length > 0 ? telling : words).join(' ').replace(PLURAL_ENDING, '');
}

function slipsAllowedIn({ length }: string): number {
  if (length < 4) return 0;
  return length < 6 ? 1 : 2;
}

/** Finds by name, in either language, or by keyword. Forgives accents, case and small slips. */
export class SearchIndex<Item extends Searchable> {
  private readonly indexed = new Map<string, { item: Item; names: string[] }>();
  private readonly waiting: Item[];
  private readonly index = new MiniSearch<Item>({
    fields: ['nameEs', 'nameEn', 'keywords'],
    processTerm: fold,
    searchOptions: {
      prefix: true,
      combineWith: 'AND',
      boost: { nameEs: 4, nameEn: 4 },
      // Whoever types "leche" wants "Leche entera" before "Dulce de leche".
      boostDocument: (id: string, word) =>
        this.indexed.get(id)?.names.some((name) => name.startsWith(word)) ? 2 : 1,
    },
  });

  constructor(items: readonly Item[]) {
    this.waiting = [...items];
  }

  /** Indexes few enough items to go unnoticed between two frames. True while more are left. */
  prepareSome(): boolean {
    for (const item of this.waiting.splice(0, CHUNK)) {
      this.index.add(item);
      this.indexed.set(item.id, { item, names: [item.nameEs, item.nameEn].map(fold) });
    }
    return this.waiting.length > 0;
  }

  /** Best first. Near misses count only when nothing matches, so "pollo" never brings "polvo". */
  find(typed: string): Item[] {
    while (this.prepareSome());
    const words = wordsOf(typed);
    const matches = this.index.search(words);
    const found =
      matches.length > 0 ? matches : this.index.search(words, { fuzzy: slipsAllowedIn });
    return found.flatMap(({ id }) => this.indexed.get(id as string)?.item ?? []);
  }
}
