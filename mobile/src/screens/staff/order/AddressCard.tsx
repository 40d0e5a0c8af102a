import type { Order } from '@jabita/core/api/orders';
import { localityOf, PROVINCE_NAMES } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { ContactRow } from './ContactRow';

export function AddressCard({ order }: { order: Order }): ReactNode {
  const { t } = useWording();
  const { addressSnapshot: address, courierNote, number } = order;

  if (!address) {
    return (
      <Card title={t('staffOrders.recipient')}>
        <Text>{PROVINCE_NAMES[order.provinceId]}</Text>
        <Notice tone="info" icon="information-circle" text={t('staffOrders.anonymized')} />
      </Card>
    );
  }
  const { fullName, phone, street, references, altName, altPhone } = address;
  return (
    <Card title={t('staffOrders.recipient')}>
      <ContactRow name={fullName} phone={phone} orderNumber={number} />
      <View>
        <Text selectable>{`${street}\n${localityOf(address)}`}</Text>
        {Boolean(references) && (
          <Text variant="small" color="textMuted">
            {references}
          </Text>
        )}
      </View>
      {courierNote ? (
        <Notice icon="chatbubble" text={t('staffOrders.courierNote', { note: courierNote })} />
      ) : null}
      {Boolean(altName || altPhone) && (
        <>
          <Divider />
          <Text variant="label" color="textMuted">
            {t('staffOrders.secondContact')}
          </Text>
          {altPhone ? (
            <ContactRow name={altName} phone={altPhone} orderNumber={number} />
          ) : (
            <Text variant="strong">{altName}</Text>
          )}
        </>
      )}
    </Card>
  );
}
