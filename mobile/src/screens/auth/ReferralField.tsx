import { REFERRAL_POINTS } from '@jabita/core/points';
import type { ReactNode } from 'react';
import { Field } from '../../components/ui/Field';
import { useWording } from '../../i18n/wording';
import type { ReferralCode } from './use-referral-code';

export function ReferralField({ referral }: { referral: ReferralCode }): ReactNode {
  const { t } = useWording();
  return (
    <Field
      hideLabel
      icon="gift-outline"
      label={t('welcome.referralCode')}
      placeholder={t('welcome.referralCode')}
      value={referral.typed}
      onChangeText={referral.type}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={20}
      hint={referral.isKnown ? t('welcome.referralValid', { points: REFERRAL_POINTS }) : undefined}
      error={referral.isWrong ? t('welcome.referralUnknown') : undefined}
    />
  );
}
