import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { useWording } from '../../../i18n/wording';
import { startWhatsAppChat } from '../../../services/whatsapp';

interface Props {
  phone: string;
  orderNumber?: string;
  onTried(hasOpened: boolean): void;
}

export function ChatButton({ phone, orderNumber, onTried }: Props): ReactNode {
  const { t } = useWording();
  const greeting = orderNumber
    ? t('support.greetingAboutOrder', { number: orderNumber })
    : t('support.greeting');
  return (
    <Button
      icon="logo-whatsapp"
      label={t('support.chat')}
      onPress={() => void startWhatsAppChat(phone, greeting).then(onTried)}
    />
  );
}
