import MiniSearch, { type SearchOptions } from 'minisearch';
import type { Language } from './preferences';
import { fold } from './text';

export interface Searchable {
  id: string;
  nameEs: string;
  nameEn: string;
  keywords: string[];
}

const CHUNK = 20;
const LINKING_WORDS = new Set('de del en con para y el la of in with for and the'.split(' '));
const PLURAL_ENDING = /(?<=[a-z]{3})e?s\b/g;
const SOUND_ALIKES: [letters: RegExp, as: string][] = [
  [/z|c(?=[ei])/g, 's'],
  [/qu|c(?!h)/g, 'k'],
  [/(?<!c)h/g, ''],
  [/g(?=[ei])/g, 'j'],
  [/ll/g, 'y'],
  [/v/g, 'b'],
];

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

/** The same for every spelling that sounds alike in Cuban Spanish: "huevo" and "uebo". */
function soundOf(text: string): string {
  return SOUND_ALIKES.reduce((sound, [letters, as]) => sound.replace(letters, as), fold(text));
}

/** Compares words as `simplify` gives them. */
class WordIndex<Item extends Searchable> {
  private readonly indexed = new Map<string, { item: Item } & Record<Language, string>>();
  private readonly index: MiniSearch<Item>;

  constructor(private readonly simplify: (text: string) => string) {
    this.index = new MiniSearch({
      fields: ['nameEs', 'nameEn', 'keywords'],
      processTerm: simplify,
      searchOptions: {
        prefix: true,
        combineWith: 'AND',
        boost: { nameEs: 4, nameEn: 4 },
        // Whoever types "leche" wants "Leche entera" before "Dulce de leche".
        boostDocument: (id: string, word) => {
          const names = this.indexed.get(id);
          return names?.es.startsWith(word) || names?.en.startsWith(word) ? 2 : 1;
        },
      },
    });
  }

  add(item: Item): void {
    this.index.add(item);
    this.indexed.set(item.id, {
      item,
      es: this.simplify(item.nameEs),
      en: this.simplify(item.nameEn),
    });
  }

  withInitial(letter: string, language: Language): Item[] {
    return [...this.indexed.values()]
      .filter((names) => names[language].startsWith(letter))
      .map(({ item }) => item);
  }

  /** Undefined when nothing matches. */
  find(words: string, options?: SearchOptions): Item[] | undefined {
    const found = this.index.search(words, options);
    if (found.length === 0) return undefined;
    return found.flatMap(({ id }) => this.indexed.get(id as string)?.item ?? []);
  }
}

/** Finds by name, in either language, or by keyword. Forgives accents, spelling by ear and slips. */
export class SearchIndex<Item extends Searchable> {
  private readonly bySpelling = new WordIndex<Item>(fold);
  private readonly bySound = new WordIndex<Item>(soundOf);
  private readonly waiting: Item[];

  constructor(items: readonly Item[]) {
    this.waiting = [...items];
  }

  /** Indexes few enough items to go unnoticed between two frames. True while more are left. */
  prepareSome(): boolean {
    for (const item of this.waiting.splice(0, CHUNK)) {
      this.bySpelling.add(item);
      this.bySound.add(item);
    }
    return this.waiting.length > 0;
  }

  /** Best first. Near misses count only when nothing matches, so "pollo" never brings "polvo". */
  find(typed: string, language: Language): Item[] {
    while (this.prepareSome());
    const words = wordsOf(typed);
    // Nearly everything has some word that starts with a given letter.
    if (words.length === 1) return this.bySpelling.withInitial(words, language);
    return (
      this.bySpelling.find(words) ??
      this.bySound.find(words) ??
      this.bySpelling.find(words, { fuzzy: slipsAllowedIn }) ??
      []
    );
  }
}
