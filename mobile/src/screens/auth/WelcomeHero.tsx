import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import cassava from '../../../assets/welcome/cassava.webp';
import chicken from '../../../assets/welcome/chicken.webp';
import oil from '../../../assets/welcome/oil.webp';
import rice from '../../../assets/welcome/rice.webp';
import { Column } from '../../components/ui/Column';
import { Hero } from '../../components/ui/Hero';
import { Logo } from '../../components/ui/Logo';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useWording } from '../../i18n/wording';
import { pictureSize, radius, space } from '../../theme/tokens';

const GROCERIES = [rice, oil, chicken, cassava];

export function WelcomeHero(): ReactNode {
  const { t } = useWording();
  return (
    <Hero>
      <Column gap="md" style={styles.pitch}>
        <Logo side={pictureSize.xl - space.sm} />
        <Text variant="display" color="onFill" role="heading">
          Jabita
        </Text>
        <Text variant="lead" color="onFill" centered>
          {t('welcome.tagline')}
        </Text>
        <Row style={styles.centered}>
          {GROCERIES.map((picture, index) => (
            <Image key={index} source={picture} accessibilityLabel="" style={styles.grocery} />
          ))}
        </Row>
        <Row wrap style={styles.centered}>
          <Pill tone="onHero" icon="time" label={t('welcome.deliveryTime')} />
          <Pill tone="onHero" icon="camera" label={t('welcome.deliveryPhoto')} />
        </Row>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  pitch: {
    width: '100%',
    maxWidth: 330,
    alignSelf: 'center',
    alignItems: 'center',
    paddingTop: space.xxl * 2,
    paddingBottom: space.lg,
  },
  centered: { alignSelf: 'stretch', justifyContent: 'center' },
  grocery: { flex: 1, maxWidth: pictureSize.lg, aspectRatio: 1, borderRadius: radius.card },
});
