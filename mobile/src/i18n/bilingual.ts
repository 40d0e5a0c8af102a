import type { Language } from '@jabita/core/preferences';

/** The type checker refuses a text that one language has and the other lacks. */
export function bilingual<Texts>(es: Texts, en: NoInfer<Texts>): Record<Language, Texts> {
  return { es, en };
}
