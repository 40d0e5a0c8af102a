import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/ui/Row';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { useOpenLegalPage } from '../../hooks/use-open-legal-page';
import { useWording } from '../../i18n/wording';
import { prefer } from '../../store/profile';
import { useAppDispatch } from '../../store/store';

export function WelcomeLinks(): ReactNode {
  const { t, language } = useWording();
  const dispatch = useAppDispatch();
  const openLegalPage = useOpenLegalPage();
  const other = language === 'es' ? 'en' : 'es';

  const links = [
    { label: t(`common.languages.${other}`), onPress: () => dispatch(prefer({ language: other })) },
    { label: t('common.privacy'), onPress: () => openLegalPage('privacy') },
    { label: t('common.terms'), onPress: () => openLegalPage('terms') },
  ];

  return (
    <Row wrap gap="xl" style={styles.centered}>
      {links.map(({ label, onPress }) => (
        <Tappable key={label} onPress={onPress} style={styles.centered}>
          <Text variant="small" color="textSoft">
            {label}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
