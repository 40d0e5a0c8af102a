import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartTotals } from '../../../components/cart/CartTotals';
import { PausedNotice } from '../../../components/catalog/PausedNotice';
import { Page } from '../../../components/ui/Page';
import { DeliveryCard } from './DeliveryCard';
import { FlaggedLines } from './FlaggedLines';
import { MethodCard } from './MethodCard';
import { RecipientPicker } from './RecipientPicker';

/** Locked while the order is being sent, when a change would no longer count. */
export function CheckoutForm({ isLocked }: { isLocked: boolean }): ReactNode {
  return (
    <Page>
      <RecipientPicker />
      <PausedNotice />
      <FlaggedLines />
      <DeliveryCard />
      <MethodCard />
      <CartTotals />
      {isLocked && <View style={StyleSheet.absoluteFill} collapsable={false} />}
    </Page>
  );
}
