import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { useExportCatalogMutation } from '../../../store/staff-catalog-api';
import { space } from '../../../theme/tokens';

export function CatalogTools(): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { sayFailure } = useToast();
  const [exportCatalog, { isLoading }] = useExportCatalogMutation();

  function download(): void {
    exportCatalog({ name: t('staffCatalog.exportName') })
      .unwrap()
      .catch(sayFailure);
  }

  const tool = (icon: IconName, label: string, onPress: () => void, busy = false): ReactNode => (
    <Tappable disabled={busy} aria-busy={busy} onPress={onPress} style={styles.tool}>
      <Icon name={busy ? 'hourglass-outline' : icon} size="lg" color="link" />
      <Text variant="label">{label}</Text>
    </Tappable>
  );

  return (
    <Card style={styles.tools}>
      {tool('map-outline', t('screens.Provinces'), () => navigation.navigate('Provinces'))}
      {tool('push-outline', t('staffCatalog.import'), () => navigation.navigate('CatalogImport'))}
      {tool('download-outline', t('staffCatalog.export'), download, isLoading)}
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.xs },
  tool: { flexGrow: 1, alignItems: 'center', padding: space.sm },
});
