import type { Profile } from '@jabita/core/api/accounts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hero } from '../../components/ui/Hero';
import { Logo } from '../../components/ui/Logo';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useWording } from '../../i18n/wording';
import { layout } from '../../theme/layout';
import { pictureSize, space } from '../../theme/tokens';

export function AccountHero({ profile }: { profile?: Profile }): ReactNode {
  const { t } = useWording();
  return (
    <Hero>
      <Row gap="md" style={styles.identity}>
        <Logo side={pictureSize.md} />
        <View style={layout.fill}>
          <Text variant="title" color="onFill" role="heading">
            {t('screens.Account')}
          </Text>
          <Text color="onFill">
            {profile ? (profile.email ?? profile.phone) : t('account.visitor')}
          </Text>
        </View>
      </Row>
      {profile?.role === 'staff' && (
        <Row>
          <Pill tone="onHero" icon="shield-checkmark-outline" label={t('account.staff')} />
        </Row>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({ identity: { paddingVertical: space.sm } });
