import type { Recipient } from '@jabita/core/api/recipients';
import { localityOf } from '@jabita/core/provinces';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { LinkCard } from '../../../components/ui/LinkCard';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useWording } from '../../../i18n/wording';
import { selectProvinceName, selectRecipients } from '../../../store/catalog';
import { selectRecipient } from '../../../store/checkout-purchase';
import { chose } from '../../../store/choices';
import { useAppDispatch, useAppSelector } from '../../../store/store';

function addressOf(recipient: Recipient): string {
  return `${recipient.street}\n${localityOf(recipient)}`;
}

export function RecipientPicker(): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const recipients = useAppSelector(selectRecipients) ?? [];
  const recipient = useAppSelector(selectRecipient);
  const province = useAppSelector(selectProvinceName);
  const [isChoosing, setIsChoosing] = useState(false);
  const hasAny = recipients.length > 0;
  const whyNobody = t(`checkout.recipient.${hasAny ? 'noneIn' : 'noneYet'}`, { province });

  function choose(recipientId: string): void {
    const chosen = recipients.find(({ id }) => id === recipientId);
    if (chosen) dispatch(chose({ recipientId, provinceId: chosen.provinceId }));
  }

  function add(): void {
    setIsChoosing(false);
    navigation.navigate('RecipientForm');
  }

  return (
    <>
      <LinkCard
        icon={recipient ? 'home' : 'person-add'}
        tone={recipient ? 'info' : 'warning'}
        title={recipient?.fullName ?? t('checkout.recipient.question')}
        detail={recipient ? addressOf(recipient) : whyNobody}
        onPress={hasAny ? () => setIsChoosing(true) : add}
      />
      <OptionSheet
        title={t('checkout.recipient.question')}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        options={recipients.map((one) => ({
          value: one.id,
          label: one.fullName,
          detail: addressOf(one),
        }))}
        value={recipient?.id}
        onChange={choose}
      >
        <Button kind="secondary" icon="add" label={t('recipients.add')} onPress={add} />
      </OptionSheet>
    </>
  );
}
