import type { InvitedFriend } from '@jabita/core/api/rewards';
import type { ReactNode } from 'react';
import { Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';

const STATE_LOOKS = {
  signed_up: { tone: 'warning', icon: 'time' },
  rewarded: { tone: 'success', icon: 'checkmark-circle' },
} as const;

export function FriendLine({ item: { name, state } }: { item: InvitedFriend }): ReactNode {
  const { t } = useWording();
  return (
    <>
      <Text variant="strong" style={layout.fill}>
        {name || t('rewards.unnamedFriend')}
      </Text>
      <Pill {...STATE_LOOKS[state]} label={t(`rewards.states.${state}`)} />
    </>
  );
}
