import { formatCubanPhone } from '@jabita/core/phone';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { startWhatsAppChat } from '../../../services/whatsapp';
import { layout } from '../../../theme/layout';

interface Props {
  name: string | null;
  phone: string;
  /** Starts the WhatsApp message. */
  orderNumber: string;
}

export function ContactRow({ name, phone, orderNumber }: Props): ReactNode {
  const { t } = useWording();
  const { say } = useToast();
  const shownPhone = formatCubanPhone(phone);
  const who = { name: name || shownPhone };
  const apologize = (): void => say(t('staffOrders.cannotOpen'));

  async function chat(): Promise<void> {
    if (!(await startWhatsAppChat(phone, `Jabita (${orderNumber}): `))) apologize();
  }

  return (
    <Row>
      <View style={layout.fill}>
        {Boolean(name) && <Text variant="strong">{name}</Text>}
        <Text color="textSoft" selectable>
          {shownPhone}
        </Text>
      </View>
      <IconButton
        icon="call"
        background="tint"
        label={t('staffOrders.call', who)}
        onPress={() => void Linking.openURL(`tel:${phone}`).catch(apologize)}
      />
      <IconButton
        icon="logo-whatsapp"
        color="success"
        background="successWash"
        label={t('staffOrders.whatsApp', who)}
        onPress={() => void chat()}
      />
    </Row>
  );
}
