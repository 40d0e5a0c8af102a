export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['light', 'dark', 'auto'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export function nameIn(language: Language, named: { nameEs: string; nameEn: string }): string {
  return language === 'es' ? named.nameEs : named.nameEn;
}
