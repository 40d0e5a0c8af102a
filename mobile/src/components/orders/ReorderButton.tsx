import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { Button, type ButtonProps } from '../ui/Button';
import { Reorder } from './Reorder';

interface Props extends Pick<ButtonProps, 'kind'> {
  order: Order;
}

export function ReorderButton({ order, kind }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Reorder order={order}>
      {(control) => (
        <Button
          {...control}
          kind={kind}
          icon="repeat"
          label={t('tracking.reorder.action')}
          aria-label={t('tracking.reorder.ofOrder', { number: order.number })}
        />
      )}
    </Reorder>
  );
}
