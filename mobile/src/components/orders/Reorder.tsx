import type { Order } from '@jabita/core/api/orders';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useShell } from '../../hooks/use-shell';
import { useToast } from '../../hooks/use-toast';
import { useWording } from '../../i18n/wording';
import { reorder, type Reordered } from '../../store/reorder';
import { ReorderChanges } from './ReorderChanges';

interface Props {
  order: Order;
  /** Draws whatever starts it. */
  children(control: { onPress(): void; busy: boolean }): ReactNode;
}

function isAsBefore({ lines, isRecipientGone }: Reordered): boolean {
  return !isRecipientGone && lines.every(({ outcome }) => outcome === 'added');
}

/** Puts a past order in the cart and leads there, first saying what could not be as before. */
export function Reorder({ order, children }: Props): ReactNode {
  const { t } = useWording();
  const { account } = useShell();
  const { say, sayFailure } = useToast();
  const navigation = useAppNavigation();
  const [busy, setBusy] = useState(false);
  const [changes, setChanges] = useState<Reordered>();
  const [areChangesOpen, setAreChangesOpen] = useState(false);

  function openCart(): void {
    setAreChangesOpen(false);
    navigation.popTo('Tabs', { screen: 'Cart' });
  }

  function leadToCheck(): void {
    say(t('tracking.reorder.unanswered'));
    if (navigation.isFocused()) openCart();
  }

  async function start(): Promise<void> {
    if (busy) return;
    setBusy(true);
    const { data, error } = await reorder(account.store, order);
    setBusy(false);
    if (error) return sayFailure(error);
    if (data === 'unanswered') return leadToCheck();

    setChanges(data);
    if (!isAsBefore(data)) setAreChangesOpen(true);
    else if (navigation.isFocused()) openCart();
    else say(t('tracking.reorder.added'));
  }

  return (
    <>
      {children({ onPress: () => void start(), busy })}
      {changes && (
        <ReorderChanges
          order={order}
          changes={changes}
          visible={areChangesOpen}
          onOpenCart={openCart}
          onClose={() => setAreChangesOpen(false)}
        />
      )}
    </>
  );
}
