import type { Order } from '@jabita/core/api/orders';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { SearchBox } from '../../../components/ui/SearchBox';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useDebounced } from '../../../hooks/use-debounced';
import { useWording } from '../../../i18n/wording';
import { Candidates } from './Candidates';
import { SettleWithOrder, type Settling } from './SettleWithOrder';

export function FindOrderSheet(settling: Settling): ReactNode {
  const { t, money } = useWording();
  const { line, onClose } = settling;
  const [typed, setTyped] = useState('');
  const [order, setOrder] = useState<Order>();
  const sought = useDebounced(typed);
  const title = t('staffPayments.statement.findOrder');

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text variant="small" color="textSoft">
        <Text variant="label">{money(line.amountCents, line.currency)}</Text> · {line.text}
      </Text>
      {order ? (
        <>
          <SettleWithOrder {...settling} order={order} />
          <Button
            kind="quiet"
            label={t('staffPayments.statement.pickAnother')}
            onPress={() => setOrder(undefined)}
          />
        </>
      ) : (
        <>
          <SearchBox
            label={title}
            placeholder={t('staffQueue.searchHint')}
            value={typed}
            onChangeText={setTyped}
          />
          <Candidates line={line} typed={sought} onChoose={setOrder} />
        </>
      )}
    </Sheet>
  );
}
