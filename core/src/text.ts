/** For comparing what people type: no accents, no case, single spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function firstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** Contact apps wrap what is copied from them in direction marks that no one can see. */
export function withoutInvisibles(pasted: string): string {
  return pasted.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');
}
