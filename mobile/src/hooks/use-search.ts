import { SearchIndex, type Searchable } from '@jabita/core/search';
import { useEffect, useMemo } from 'react';
import { useWording } from '../i18n/wording';

/**
 * The items that match, best first, or undefined while nothing is typed. The index is built ahead
 * of the first keystroke, and again whenever `items` is another array.
 */
export function useSearch<Item extends Searchable>(
  items: readonly Item[],
  typed: string,
): Item[] | undefined {
  const { language } = useWording();
  const index = useMemo(() => new SearchIndex(items), [items]);

  useEffect(() => {
    let timer = setTimeout(function prepare() {
      if (index.prepareSome()) timer = setTimeout(prepare);
    });
    return () => clearTimeout(timer);
  }, [index]);

  return useMemo(
    () => (typed.trim() ? index.find(typed, language) : undefined),
    [index, typed, language],
  );
}
