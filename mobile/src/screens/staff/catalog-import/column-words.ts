import type { Category } from '@jabita/core/api/catalog';
import { PROVINCE_NAMES } from '@jabita/core/provinces';
import { parseAmount } from '@jabita/core/typed-amount';
import type { TextKey } from '../../../i18n/translate';
import type { Wording } from '../../../i18n/wording';

const PROVINCES: Partial<Record<string, string>> = PROVINCE_NAMES;
const CURRENCIES: Partial<Record<string, string>> = { price_eur: 'EUR', price_usd: 'USD' };
const FLAGS = ['is_combo', 'keep_cold', 'active'];
const LABELS: Partial<Record<string, TextKey>> = {
  sku: 'staffCatalog.editor.sku',
  category: 'staffCatalog.editor.categoryId',
  name_es: 'staffCatalog.editor.nameEs',
  name_en: 'staffCatalog.editor.nameEn',
  description_es: 'staffCatalog.editor.descriptionEs',
  description_en: 'staffCatalog.editor.descriptionEn',
  unit: 'staffCatalog.editor.unit',
  price_eur: 'staffCatalog.editor.priceEurCents',
  price_usd: 'staffCatalog.editor.priceUsdCents',
  is_combo: 'staffCatalog.editor.isCombo',
  keep_cold: 'staffCatalog.editor.keepCold',
  active: 'staffCatalog.editor.active',
  keywords: 'staffCatalog.editor.keywords',
};

/** A spreadsheet's column, by the name that the editor gives it. */
export function columnLabel({ t }: Wording, column: string): string {
  const label = LABELS[column];
  return label ? t(label) : (PROVINCES[column] ?? column);
}

export function cellText(
  { t, money, nameOf }: Wording,
  column: string,
  cell: string,
  categories: Category[] = [],
): string {
  if (PROVINCES[column]) {
    return cell ? t('staffCatalog.importing.upTo', { limit: cell }) : t('staffCatalog.soldOut');
  }
  if (!cell) return t('staffCatalog.importing.blank');
  if (FLAGS.includes(column)) return t(`staffCatalog.importing.${cell === 'yes' ? 'yes' : 'no'}`);
  if (column === 'keywords') return cell.replaceAll('|', ', ');

  const currency = CURRENCIES[column];
  const amount = currency && parseAmount(cell);
  if (amount && 'cents' in amount) return money(amount.cents, currency);

  const category = column === 'category' && categories.find(({ id }) => id === cell);
  return category ? nameOf(category) : cell;
}
