import type { Order } from '@jabita/core/api/orders';
import type { Address } from '@jabita/core/api/recipients';
import { formatCubanPhone } from '@jabita/core/phone';
import { localityOf } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import type { Translate } from '../../../i18n/translate';
import { useWording } from '../../../i18n/wording';

function addressText(t: Translate, address: Address): string {
  const { fullName, phone, street, references, altName, altPhone } = address;
  const contact = [altName, altPhone && formatCubanPhone(altPhone)].filter(Boolean).join(', ');
  return [
    fullName,
    formatCubanPhone(phone),
    street,
    localityOf(address),
    references,
    contact && t('tracking.details.ifAway', { contact }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Where the order goes and how it is paid, as they were when it was placed. */
export function DeliveryDetails({ order }: { order: Order }): ReactNode {
  const { t } = useWording();
  const facts = [
    ['tracking.details.address', order.addressSnapshot && addressText(t, order.addressSnapshot)],
    ['checkout.note', order.courierNote],
    ['tracking.details.speed', t(`order.speed.${order.speed}`)],
    ['tracking.details.method', t(`order.method.${order.paymentMethod}`)],
  ] as const;

  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <View key={label}>
        <Text variant="label" color="textMuted">
          {t(label)}
        </Text>
        <Text>{value}</Text>
      </View>
    ));
}
