import type { ReactNode } from 'react';
import { TotalButton } from '../../../components/cart/TotalButton';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useShell } from '../../../hooks/use-shell';
import { useWording } from '../../../i18n/wording';
import { selectFlaggedLines } from '../../../store/cart';
import { useAppSelector } from '../../../store/store';

/** Flagged lines stop nobody here: the recipient chosen next may live where they are in stock. */
export function CartFooter(): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { isSignedIn } = useShell().account;
  const count = useAppSelector(selectFlaggedLines).length;
  return (
    <TotalButton
      label={t(isSignedIn ? 'cart.toCheckout' : 'cart.signInFirst')}
      obstacle={count > 0 ? t('cart.flagged', { count }) : undefined}
      onPress={() => navigation.navigate(isSignedIn ? 'Checkout' : 'Welcome')}
    />
  );
}
