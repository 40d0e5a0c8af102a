import type { Language } from '@jabita/core/preferences';

export interface MessageRow {
  label: string;
  value: string;
  strong?: boolean;
}

/** What we tell a person, before it takes the form of a mail or an SMS. */
export interface Message {
  language: Language;
  subject: string;
  heading: string;
  /** Stands under the heading in a mail. The subject must hold it too. */
  subheading?: string;
  paragraphs: string[];
  /** Shown large in a mail. The subject must hold it too. */
  code?: string;
  /** Someone's own words. */
  quote?: string | null;
  /** What the reader needs in order to act. An SMS has these too. */
  facts?: MessageRow[];
  /** An SMS has only its strong rows. */
  receipt?: { title: string; rows: MessageRow[] };
  link?: { label: string; url: string };
}

export function asText({ subject, paragraphs, quote, facts, receipt, link }: Message): string {
  const lines = (rows: MessageRow[] = []): string =>
    rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return [
    subject,
    ...paragraphs,
    quote && `«${quote}»`,
    lines(facts),
    receipt && `${receipt.title}\n${lines(receipt.rows)}`,
    link && `${link.label}: ${link.url}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function asSms({ receipt, facts = [], ...message }: Message): string {
  const totals = receipt?.rows.filter(({ strong }) => strong) ?? [];
  return asText({ ...message, facts: [...facts, ...totals] });
}
