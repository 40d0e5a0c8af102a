import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { prefer, selectCurrency } from '../../store/profile';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { ChoiceTiles } from '../ui/ChoiceTiles';

export function CurrencyTiles(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  return (
    <ChoiceTiles
      label={t('common.currency')}
      options={[
        { value: 'EUR', label: t('common.currencies.EUR'), icon: 'logo-euro' },
        { value: 'USD', label: t('common.currencies.USD'), icon: 'logo-usd' },
      ]}
      value={useAppSelector(selectCurrency)}
      onChange={(currency) => dispatch(prefer({ currency }))}
    />
  );
}
