/** Markup that is safe to place in a page, a mail or a printed sheet. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlPart = Html | string | number | false | null | undefined | readonly HtmlPart[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function render(part: HtmlPart): string {
  if (part instanceof Html) return part.markup;
  if (part === false || part === null || part === undefined) return '';
  if (typeof part === 'object') return part.map(render).join('');
  return String(part).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template in which every value is text, unless it is itself `Html`. */
export function html(template: TemplateStringsArray, ...parts: HtmlPart[]): Html {
  return new Html(
    template.map((markup, index) => markup.replace(/\n\s+/g, '\n') + render(parts[index])).join(''),
  );
}
