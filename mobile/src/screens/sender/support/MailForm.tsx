import { supportRequest, type SupportRequest } from '@jabita/core/api/support';
import type { ReactNode } from 'react';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FailureNotice } from '../../../components/forms/FailureNotice';
import { FormText } from '../../../components/forms/FormText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useSchemaForm } from '../../../hooks/use-schema-form';
import { useWording } from '../../../i18n/wording';
import { asFailure } from '../../../store/api';
import { selectProfile } from '../../../store/profile';
import { useAppSelector } from '../../../store/store';
import { useWriteToSupportMutation } from '../../../store/support-api';

interface Props {
  orderNumber?: string;
  onSent(replyAddress: string): void;
}

export function MailForm({ orderNumber = '', onSent }: Props): ReactNode {
  const { t } = useWording();
  const email = useAppSelector(selectProfile)?.email ?? '';
  const form = useSchemaForm(supportRequest, { email, orderNumber, message: '' });
  const { isDirty, isSubmitting } = form.formState;
  const [write, { error }] = useWriteToSupportMutation();

  async function send(request: SupportRequest): Promise<void> {
    const answer = await write(request);
    if (answer.error) form.showFieldErrors(asFailure(answer.error).details?.fields);
    else onSent(request.email);
  }

  return (
    <Card title={t('support.byMail')}>
      <FormText
        control={form.control}
        name="email"
        label={t('support.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText
        control={form.control}
        name="orderNumber"
        label={t('common.optional', { label: t('order.number') })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText
        control={form.control}
        name="message"
        label={t('support.message')}
        multiline
        numberOfLines={5}
      />
      <FailureNotice error={error} />
      <Button
        label={t('support.send')}
        busy={isSubmitting}
        onPress={() => void form.handleSubmit(send)()}
      />
      <DiscardGuard hasUnsaved={isDirty} />
    </Card>
  );
}
