import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import type { OrderRequest } from '../../store/checkout';
import { Signpost } from '../states/Signpost';
import { Page } from '../ui/Page';

interface Props {
  request: OrderRequest;
  isChecking?: boolean;
  onCheck(): void;
}

/** Stands in for the cart, which the server may already have turned into an order. */
export function UnansweredOrder({ request: { body }, isChecking, onCheck }: Props): ReactNode {
  const { t, money } = useWording();
  const total = money(body.expectedTotalCents, body.currency);
  return (
    <Page>
      <Signpost
        icon="hourglass-outline"
        tone="warning"
        title={t('checkout.unanswered.title')}
        message={t('checkout.unanswered.message', { total })}
        action={{ label: t('checkout.unanswered.check'), busy: isChecking, onPress: onCheck }}
      />
    </Page>
  );
}
