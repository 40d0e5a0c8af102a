import type { Language } from '@jabita/core/preferences';

export interface LegalText {
  title: string;
  lead(operatorName: string): string;
  /** By heading: a paragraph, or the points of a list. */
  sections: Record<string, string | string[]>;
}

export type LegalTexts = Record<Language, LegalText>;
