import type { Address } from '@jabita/core/api/recipients';
import { formatCubanPhone } from '@jabita/core/phone';
import { firstName } from '@jabita/core/text';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Dialog } from '../../../components/ui/Dialog';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { startWhatsAppChat } from '../../../services/whatsapp';

interface Props {
  address: Address;
  trackingUrl: string;
}

export function TellRecipient({ address: { fullName, phone }, trackingUrl }: Props): ReactNode {
  const { t } = useWording();
  const { say } = useToast();
  const [lacksWhatsApp, setLacksWhatsApp] = useState(false);
  const name = firstName(fullName);
  // Read in Cuba, so it is in Spanish whatever the sender's language.
  const message = `¡Hola, ${name}! Te envié unos mandados con Jabita. Mira qué va y cuándo llega: ${trackingUrl}`;

  async function tell(): Promise<void> {
    setLacksWhatsApp(!(await startWhatsAppChat(phone, message)));
  }

  async function copy(): Promise<void> {
    if (!(await setStringAsync(message))) return;
    setLacksWhatsApp(false);
    say(t('common.copied'));
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="share-social"
        label={t('tracking.tell.action', { name })}
        onPress={() => void tell()}
      />
      <Dialog
        visible={lacksWhatsApp}
        title={t('tracking.tell.noWhatsApp')}
        message={t('tracking.tell.sendYourself', { phone: formatCubanPhone(phone) })}
        confirm={{
          icon: 'copy-outline',
          label: t('tracking.tell.copy'),
          onPress: () => void copy(),
        }}
        closeLabel={t('common.close')}
        onClose={() => setLacksWhatsApp(false)}
      >
        <Card>
          <Text variant="small" selectable>
            {message}
          </Text>
        </Card>
      </Dialog>
    </>
  );
}
