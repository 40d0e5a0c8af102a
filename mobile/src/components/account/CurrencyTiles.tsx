import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { prefer, selectCurrency } from '../../store/profile';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { currencyOptions } from '../forms/options';
import { ChoiceTiles } from '../ui/ChoiceTiles';

export function CurrencyTiles(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  return (
    <ChoiceTiles
      label={t('common.currency')}
      options={currencyOptions(t)}
      value={useAppSelector(selectCurrency)}
      onChange={(currency) => dispatch(prefer({ currency }))}
    />
  );
}
