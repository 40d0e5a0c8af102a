import { priceIn, type Priced } from '@jabita/core/pricing';
import type { ComponentProps, ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { selectCurrency } from '../../store/profile';
import { useAppSelector } from '../../store/store';
import { Text } from '../ui/Text';

interface Props extends ComponentProps<typeof Text> {
  product: Priced;
}

export function Price({ product, ...text }: Props): ReactNode {
  const { money } = useWording();
  const currency = useAppSelector(selectCurrency);
  return (
    <Text variant="section" color="link" {...text}>
      {money(priceIn(currency, product), currency)}
    </Text>
  );
}
