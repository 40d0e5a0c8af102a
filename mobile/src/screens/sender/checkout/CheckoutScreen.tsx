import type { ReactNode } from 'react';
import { EmptyCart } from '../../../components/cart/EmptyCart';
import { UnansweredOrder } from '../../../components/cart/UnansweredOrder';
import { Loaded } from '../../../components/states/Loaded';
import { Skeleton } from '../../../components/states/Skeleton';
import { together } from '../../../components/states/together';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { useProfileQuery } from '../../../store/account-api';
import { selectCartUnits } from '../../../store/cart';
import { useCartQuery } from '../../../store/cart-api';
import { useCatalogQuery } from '../../../store/catalog-api';
import { useRecipientsQuery } from '../../../store/recipients-api';
import { useAppSelector } from '../../../store/store';
import { CheckoutForm } from './CheckoutForm';
import { PayFooter } from './PayFooter';
import { usePlaceOrder } from './use-place-order';

export function CheckoutScreen(): ReactNode {
  const { t } = useWording();
  const query = together([
    useCatalogQuery(),
    useCartQuery(),
    useRecipientsQuery(),
    useProfileQuery(),
  ]);
  const hasLines = useAppSelector(selectCartUnits) > 0;
  const placing = usePlaceOrder();
  const { lost, isSending } = placing;
  // The cart empties a moment before its order is shown.
  const withoutLines = isSending ? <Skeleton /> : <EmptyCart />;

  return (
    <Screen footer={query.currentData && hasLines && !lost && <PayFooter {...placing} />}>
      <TopBar title={t('screens.Checkout')} />
      {lost ? (
        <UnansweredOrder request={lost} isChecking={isSending} onCheck={placing.askAgain} />
      ) : (
        <Loaded query={query}>
          {() => (hasLines ? <CheckoutForm isLocked={isSending} /> : withoutLines)}
        </Loaded>
      )}
    </Screen>
  );
}
