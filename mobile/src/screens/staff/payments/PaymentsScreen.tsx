import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { ChipStrip } from '../../../components/ui/ChipStrip';
import { LinkCard } from '../../../components/ui/LinkCard';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { useQueueInfiniteQuery } from '../../../store/staff-orders-api';
import { useOwedRefundsInfiniteQuery } from '../../../store/staff-payments-api';
import { pageContent } from '../../../theme/layout';
import { space } from '../../../theme/tokens';
import type { ScreenProps } from '../../../types/routes';
import { OrderTasks } from '../order/tasks/OrderTasks';
import { AwaitedTransfer } from './AwaitedTransfer';
import { countOf, DueList } from './DueList';
import { OwedRefund } from './OwedRefund';

const KINDS = ['transfers', 'refunds'] as const;

export function PaymentsScreen({ navigation }: ScreenProps<'Payments'>): ReactNode {
  const { t } = useWording();
  const [shown, setShown] = useState<(typeof KINDS)[number]>('transfers');
  const due = {
    transfers: useQueueInfiniteQuery({ status: 'awaiting_transfer' }),
    refunds: useOwedRefundsInfiniteQuery(),
  };

  const statement = (
    <LinkCard
      icon="cloud-upload"
      title={t('staffPayments.upload')}
      detail={t('staffPayments.uploadDetail')}
      onPress={() => navigation.navigate('Statement')}
    />
  );

  return (
    <Screen>
      <TopBar isTab title={t('screens.Payments')} />
      <View style={[pageContent, styles.header]}>
        <ChipStrip role="radiogroup" aria-label={t('screens.Payments')}>
          {KINDS.map((kind) => (
            <Chip
              key={kind}
              label={`${t(`staffPayments.${kind}.tab`)} ${countOf(due[kind])}`.trim()}
              selected={kind === shown}
              onPress={() => setShown(kind)}
            />
          ))}
        </ChipStrip>
      </View>
      {shown === 'transfers' && (
        <OrderTasks>
          <DueList kind={shown} query={due[shown]} Item={AwaitedTransfer} header={statement} />
        </OrderTasks>
      )}
      {shown === 'refunds' && <DueList kind={shown} query={due[shown]} Item={OwedRefund} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.xs } });
