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
    ['address', order.addressSnapshot && addressText(t, order.addressSnapshot)],
    ['note', order.courierNote],
    ['speed', t(`order.speed.${order.speed}`)],
    ['method', t(`order.method.${order.paymentMethod}`)],
  ] as const;

  return facts
    .filter(([, value]) => value)
    .map(([name, value]) => (
      <View key={name}>
        <Text variant="label" color="textMuted">
          {t(`tracking.details.${name}`)}
        </Text>
        <Text>{value}</Text>
      </View>
    ));
}
