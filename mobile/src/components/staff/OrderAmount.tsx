import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useWording } from '../../i18n/wording';
import { space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  amount: string;
  orderId: string | null;
  number: string | null;
}

/** Heads a card about money: how much, and the way to its order. */
export function OrderAmount({ amount, orderId, number }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  return (
    <Row spread wrap>
      <Text variant="heading">{amount}</Text>
      {orderId !== null && number !== null && (
        <Tappable
          aria-label={t('staffPayments.openOrder', { number })}
          onPress={() => navigation.navigate('StaffOrder', { orderId })}
          style={styles.link}
        >
          <Text variant="strong" color="link">
            {number}
          </Text>
          <Icon name="chevron-forward" color="link" />
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.sm },
});
