import type { ReactNode } from 'react';
import { EmptyCart } from '../../../components/cart/EmptyCart';
import { UnansweredOrder } from '../../../components/cart/UnansweredOrder';
import { Loaded } from '../../../components/states/Loaded';
import { together } from '../../../components/states/together';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useShell } from '../../../hooks/use-shell';
import { useWording } from '../../../i18n/wording';
import { selectCartLines } from '../../../store/cart';
import { useCartQuery } from '../../../store/cart-api';
import { useCatalogQuery } from '../../../store/catalog-api';
import { selectUnanswered } from '../../../store/checkout';
import { useAppSelector } from '../../../store/store';
import type { ScreenProps } from '../../../types/routes';
import { CartFooter } from './CartFooter';
import { CartList } from './CartList';
import { Destination } from './Destination';

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactNode {
  const { t } = useWording();
  const { isSignedIn } = useShell().account;
  const catalog = useCatalogQuery();
  const cart = useCartQuery(undefined, { skip: !isSignedIn });
  const query = together(isSignedIn ? [catalog, cart] : [catalog]);
  const lines = useAppSelector(selectCartLines);
  const unanswered = useAppSelector(selectUnanswered);
  const hasLines = query.currentData && lines.length > 0;

  return (
    <Screen footer={hasLines && !unanswered && <CartFooter />}>
      <TopBar isTab title={t('screens.Cart')}>
        {hasLines && <Destination />}
      </TopBar>
      {unanswered ? (
        <UnansweredOrder request={unanswered} onCheck={() => navigation.navigate('Checkout')} />
      ) : (
        <Loaded query={query}>
          {() => (hasLines ? <CartList lines={lines} /> : <EmptyCart />)}
        </Loaded>
      )}
    </Screen>
  );
}
