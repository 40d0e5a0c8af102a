import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useWording } from '../../i18n/wording';
import { selectSubtotal } from '../../store/cart';
import { selectCurrency } from '../../store/profile';
import { useAppSelector } from '../../store/store';
import { Button, type ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'label' | 'style'> {
  hideTotal?: boolean;
}

export function ViewCartButton({ hideTotal, ...button }: Props): ReactNode {
  const { money } = useWording();
  const navigation = useAppNavigation();
  const subtotal = useAppSelector(selectSubtotal);
  const currency = useAppSelector(selectCurrency);
  return (
    <Button
      {...button}
      amount={hideTotal ? undefined : money(subtotal, currency)}
      onPress={() => navigation.popTo('Tabs', { screen: 'Cart' })}
    />
  );
}
