import { LANGUAGES, type Language } from '@jabita/core/preferences';
import { I18n } from 'i18n-js';
import { account } from './texts/account';
import { cart } from './texts/cart';
import { checkout } from './texts/checkout';
import { common } from './texts/common';
import { errors, fields } from './texts/errors';
import { order } from './texts/order';
import { payment } from './texts/payment';
import { photo } from './texts/photo';
import { recipients } from './texts/recipients';
import { rewards } from './texts/rewards';
import { screens } from './texts/screens';
import { settings } from './texts/settings';
import { shop } from './texts/shop';
import { staffCatalog } from './texts/staff-catalog';
import { staffOrders } from './texts/staff-orders';
import { staffPaper } from './texts/staff-paper';
import { staffPayments } from './texts/staff-payments';
import { staffQueue } from './texts/staff-queue';
import { support } from './texts/support';
import { tables } from './texts/tables';
import { tracking } from './texts/tracking';
import { welcome } from './texts/welcome';

const AREAS = {
  account,
  cart,
  checkout,
  common,
  errors,
  fields,
  order,
  payment,
  photo,
  recipients,
  rewards,
  screens,
  settings,
  shop,
  staffCatalog,
  staffOrders,
  staffPaper,
  staffPayments,
  staffQueue,
  support,
  tables,
  tracking,
  welcome,
};

type Plural = { one: string; other: string };
type PathsOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | Plural
    ? Key
    : `${Key}.${PathsOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = PathsOf<{ [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['es'] }>;

/** `count` also chooses between a plural's `one` and `other`. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const i18n = new I18n();
for (const [area, texts] of Object.entries(AREAS)) {
  for (const language of LANGUAGES) i18n.store({ [language]: { [area]: texts[language] } });
}

export function translator(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
