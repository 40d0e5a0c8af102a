import type { Category } from '@jabita/core/api/catalog';
import type { ImportedProduct } from '@jabita/core/api/staff-catalog';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { cellText, columnLabel } from './column-words';

interface Props {
  change: ImportedProduct;
  categories?: Category[];
}

export const ChangeCard = memo(function ChangeCard({ change, categories }: Props): ReactNode {
  const wording = useWording();
  const { t, nameOf } = wording;
  const isNew = change.action === 'created';

  return (
    <Card>
      <Row>
        <View style={layout.fill}>
          <Text variant="strong" role="heading">
            {nameOf(change)}
          </Text>
          <Text variant="small" color="textMuted">
            {t('tables.row', { row: change.row })} · {change.sku}
          </Text>
        </View>
        {isNew && <Pill tone="success" label={t('staffCatalog.importing.isNew')} />}
      </Row>
      <Column>
        {change.fields.map(({ column, from, to }) => (
          <Row key={column} spread wrap gap="xs">
            <Text variant="small" color="textSoft">
              {columnLabel(wording, column)}
            </Text>
            <Text variant="small" color="textMuted" style={layout.shrink}>
              {!isNew && `${cellText(wording, column, from, categories)} → `}
              <Text variant="label">{cellText(wording, column, to, categories)}</Text>
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
});
