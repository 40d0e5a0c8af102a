import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from '../../../components/ui/Field';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { ToggleRow } from '../../../components/ui/ToggleRow';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { size } from '../../../theme/tokens';

interface Props {
  place: string;
  inStock: boolean;
  hasLimit: boolean;
  onToggle(inStock: boolean): void;
  /** Draws the field for the limit. */
  children(field: FieldProps): ReactNode;
}

export function StockRow({ place, inStock, hasLimit, onToggle, children }: Props): ReactNode {
  const { t } = useWording();
  const field: FieldProps = {
    label: t('staffCatalog.editor.limitIn', { place }),
    hideLabel: true,
    placeholder: t('staffCatalog.editor.limit'),
    inputMode: 'numeric',
  };
  return (
    <Row gap="md" style={styles.row}>
      <View style={layout.fill}>
        <ToggleRow label={place} value={inStock} onChange={onToggle} />
      </View>
      <View style={styles.limit}>
        {hasLimit ? (
          children(field)
        ) : (
          <Text variant="small" color="textMuted" centered>
            {t('staffCatalog.soldOut')}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control },
  limit: { width: size.control * 1.5 },
});
