import { redeemablePoints } from '@jabita/core/points';
import type { ReactNode } from 'react';
import { Card } from '../../../components/ui/Card';
import { ToggleRow } from '../../../components/ui/ToggleRow';
import { useWording } from '../../../i18n/wording';
import { selectSubtotal } from '../../../store/cart';
import { selectPurchase } from '../../../store/checkout-purchase';
import { chose } from '../../../store/choices';
import { useAppDispatch, useAppSelector } from '../../../store/store';

export function PointsToggle(): ReactNode {
  const { t, money } = useWording();
  const dispatch = useAppDispatch();
  const { pointsBalance, redeemPoints, currency } = useAppSelector(selectPurchase);
  const redeemable = redeemablePoints(pointsBalance, useAppSelector(selectSubtotal));
  if (redeemable === 0) return null;

  const offer = t('cart.pointsOff', {
    points: t('order.points', { count: pointsBalance }),
    amount: money(redeemable, currency),
  });
  return (
    <Card>
      <ToggleRow
        label={t('cart.usePoints')}
        detail={redeemable < pointsBalance ? `${offer} ${t('cart.pointsCap')}` : offer}
        value={redeemPoints}
        onChange={(wanted) => dispatch(chose({ redeemPoints: wanted }))}
      />
    </Card>
  );
}
