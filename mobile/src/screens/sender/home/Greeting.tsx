import { firstName } from '@jabita/core/text';
import { memo, type ReactNode } from 'react';
import { Hero } from '../../../components/ui/Hero';
import { Logo } from '../../../components/ui/Logo';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useIsCramped } from '../../../hooks/use-is-cramped';
import { useShell } from '../../../hooks/use-shell';
import { useWording } from '../../../i18n/wording';
import { selectProfile } from '../../../store/profile';
import { useAppSelector } from '../../../store/store';
import { layout } from '../../../theme/layout';
import { iconSize } from '../../../theme/tokens';
import { HeroButton } from './HeroButton';
import { ProvinceSelector } from './ProvinceSelector';

export const Greeting = memo(function Greeting(): ReactNode {
  const { t } = useWording();
  const { account } = useShell();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const profile = useAppSelector(selectProfile);
  const name = firstName(profile?.displayName ?? '');

  return (
    <Hero>
      <Row gap="md">
        {!isCramped && <Logo side={iconSize.xl} />}
        <Text variant="title" color="onFill" role="heading" numberOfLines={2} style={layout.fill}>
          {name ? t('shop.helloName', { name }) : t('shop.hello')}
        </Text>
        {profile && (
          <HeroButton
            icon="star"
            iconColor="accent"
            label={t('shop.points', { points: profile.pointsBalance })}
            onPress={() => navigation.navigate('Rewards')}
          />
        )}
        {!account.isSignedIn && (
          <HeroButton
            icon="person"
            label={t('shop.signIn')}
            onPress={() => navigation.navigate('Welcome')}
          />
        )}
      </Row>
      <ProvinceSelector />
    </Hero>
  );
});
