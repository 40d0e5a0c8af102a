import type { Language } from './preferences';

export interface Description {
  summary: string;
  /** What a combo holds. */
  contents: { count?: string; name: string; unit?: string }[];
}

const CONTENTS_HEADING = /\b(?:incluye|contiene|includes|contains)\s*:/i;
const COUNT_NAME_UNIT = /^(?:(\d+)\s*(?:×|x\s)\s*)?(.+?)(?: \((\d[^()]*)\))?$/i;

function contentOf(entry: string): Description['contents'][number] {
  const [, count, name = entry, unit] = COUNT_NAME_UNIT.exec(entry) ?? [];
  return { count, name, unit };
}

/** Reads "Para el mes. Incluye: 2 × Arroz (5 lb); 1 × Aceite." as a sentence and a list. */
export function descriptionIn(
  language: Language,
  { descriptionEs, descriptionEn }: { descriptionEs: string; descriptionEn: string },
): Description {
  const text = (language === 'en' && descriptionEn) || descriptionEs;
  const heading = CONTENTS_HEADING.exec(text);
  if (!heading) return { summary: text, contents: [] };

  const entries = text
    .slice(heading.index + heading[0].length)
    .split(/[;\n]/)
    .map((entry) => entry.trim().replace(/^[-•*]\s*|\.$/g, ''));
  return {
    summary: text.slice(0, heading.index).trim(),
    contents: entries.filter(Boolean).map(contentOf),
  };
}
