import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Loaded } from '../../../components/states/Loaded';
import { MoreButton } from '../../../components/states/MoreButton';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { Signpost } from '../../../components/states/Signpost';
import { Screen } from '../../../components/ui/Screen';
import { listContent, SPACED_ROWS } from '../../../components/ui/spaced-rows';
import { TopBar } from '../../../components/ui/TopBar';
import { useMoreAtEnd } from '../../../hooks/use-more-at-end';
import { useWording } from '../../../i18n/wording';
import { selectOrders } from '../../../store/orders';
import { useOrdersInfiniteQuery } from '../../../store/orders-api';
import { useAppSelector } from '../../../store/store';
import type { ScreenProps } from '../../../types/routes';
import { OrderRow } from './OrderRow';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactNode {
  const { t } = useWording();
  const query = useOrdersInfiniteQuery();
  const orders = useAppSelector(selectOrders);
  const onEndReached = useMoreAtEnd(query, orders.length);

  return (
    <Screen>
      <TopBar isTab title={t('screens.Orders')} />
      <Loaded query={query}>
        {() => (
          <FlatList
            {...SPACED_ROWS}
            data={orders}
            renderItem={({ item }) => <OrderRow order={item} />}
            initialNumToRender={4}
            maxToRenderPerBatch={3}
            windowSize={7}
            contentContainerStyle={[listContent, styles.tall]}
            refreshControl={<PullToRefresh query={query} />}
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            ListFooterComponent={<MoreButton query={query} label={t('tracking.more')} />}
            ListEmptyComponent={
              <Signpost
                icon="receipt-outline"
                title={t('tracking.empty.title')}
                message={t('tracking.empty.message')}
                action={{
                  label: t('tracking.empty.action'),
                  onPress: () => navigation.navigate('Home'),
                }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ tall: { flexGrow: 1 } });
