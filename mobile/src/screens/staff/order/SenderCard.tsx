import type { Person } from '@jabita/core/api/staff-orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { CopyButton } from '../../../components/ui/CopyButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { ContactRow } from './ContactRow';

export function SenderCard({
  sender,
  orderNumber,
}: {
  sender: Person;
  orderNumber: string;
}): ReactNode {
  const { t } = useWording();
  const { displayName, email, phone } = sender;
  return (
    <Card title={t('staffOrders.sender')}>
      {phone !== null && <ContactRow name={displayName} phone={phone} orderNumber={orderNumber} />}
      {email !== null && (
        <Row>
          <View style={layout.fill}>
            {displayName !== '' && <Text variant="strong">{displayName}</Text>}
            <Text color="textSoft" selectable>
              {email}
            </Text>
          </View>
          <CopyButton what={email} text={email} />
        </Row>
      )}
    </Card>
  );
}
