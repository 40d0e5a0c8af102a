import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrowseInstead } from '../../../components/catalog/BrowseInstead';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { selectProvinceName } from '../../../store/catalog';
import { useAppSelector } from '../../../store/store';
import { space } from '../../../theme/tokens';

export function SearchOutcome({ count }: { count: number }): ReactNode {
  const { t } = useWording();
  const province = useAppSelector(selectProvinceName);
  return count > 0 ? (
    <Text variant="label" color="textSoft" aria-live="polite" style={styles.count}>
      {t('shop.search.found', { count, province })}
    </Text>
  ) : (
    <BrowseInstead
      icon="search"
      title={t('shop.search.nothing', { province })}
      message={t('shop.search.advice')}
    />
  );
}

const styles = StyleSheet.create({ count: { marginBottom: space.sm } });
