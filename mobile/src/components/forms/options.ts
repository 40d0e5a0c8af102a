import { CURRENCIES, type Currency } from '@jabita/core/money';
import { PROVINCE_IDS, PROVINCE_NAMES, type ProvinceId } from '@jabita/core/provinces';
import type { Translate } from '../../i18n/translate';
import type { IconName } from '../ui/Icon';
import type { Option } from '../ui/option';

const CURRENCY_ICONS: Record<Currency, IconName> = { EUR: 'logo-euro', USD: 'logo-usd' };

export const PROVINCE_OPTIONS: Option<ProvinceId>[] = PROVINCE_IDS.map((value) => ({
  value,
  label: PROVINCE_NAMES[value],
}));

export function currencyOptions(t: Translate): Option<Currency>[] {
  return CURRENCIES.map((value) => ({
    value,
    label: t(`common.currencies.${value}`),
    icon: CURRENCY_ICONS[value],
  }));
}
