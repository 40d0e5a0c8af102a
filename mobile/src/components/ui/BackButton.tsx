import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useWording } from '../../i18n/wording';
import type { ColorName } from '../../theme/colors';
import { space } from '../../theme/tokens';
import { IconButton } from './IconButton';

export function BackButton({ color }: { color?: ColorName }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="arrow-back"
      color={color}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      style={styles.flush}
    />
  );
}

const styles = StyleSheet.create({ flush: { marginLeft: -space.md, marginRight: -space.xs } });
