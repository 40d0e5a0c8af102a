import type { Profile } from '@jabita/core/api/accounts';
import { REFERRAL_POINTS } from '@jabita/core/points';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { CopyButton } from '../../../components/ui/CopyButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { openShareSheet } from '../../../services/share';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { radius, size, space } from '../../../theme/tokens';

export function InviteCard({ profile }: { profile: Profile }): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { say } = useToast();
  const { referralCode: code, referralUrl: url } = profile;

  async function share(): Promise<void> {
    const invitation = t('rewards.invitation', { code, url, points: REFERRAL_POINTS });
    if (await openShareSheet(invitation)) return;
    if (await setStringAsync(invitation)) say(t('rewards.invitationCopied'));
  }

  return (
    <Card>
      <Text variant="section" role="heading">
        {t('rewards.invite', { points: REFERRAL_POINTS })}
      </Text>
      <Text variant="small" color="textMuted">
        {t('rewards.inviteDetail')}
      </Text>
      <Row style={styles.coupon}>
        <Text variant="heading" color="link" selectable style={[layout.fill, styles.code]}>
          {code}
        </Text>
        <CopyButton what={t('rewards.code')} text={code} />
      </Row>
      <Button label={t('rewards.share')} onPress={() => void share()} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  coupon: {
    minHeight: size.control,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.link,
    backgroundColor: colors.tint,
  },
  code: { letterSpacing: space.xs },
}));
