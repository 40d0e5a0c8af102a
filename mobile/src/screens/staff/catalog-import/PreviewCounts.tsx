import type { ImportResult } from '@jabita/core/api/staff-catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';

const COUNTS = ['created', 'updated', 'unchanged'] as const;

export function PreviewCounts({ preview }: { preview: ImportResult }): ReactNode {
  const { t } = useWording();
  return (
    <Card role="status">
      <Row>
        {COUNTS.map((name) => (
          <View key={name} accessible style={layout.fill}>
            <Text variant="heading" centered>
              {preview[name]}
            </Text>
            <Text variant="small" color="textMuted" centered>
              {t(`staffCatalog.importing.${name}`)}
            </Text>
          </View>
        ))}
      </Row>
      {preview.changes.length === 0 && (
        <Notice tone="success" icon="checkmark-circle" text={t('staffCatalog.importing.nothing')} />
      )}
      {preview.picturesIgnored && (
        <Notice tone="info" icon="images" text={t('staffCatalog.importing.picturesIgnored')} />
      )}
    </Card>
  );
}
