import type { StaffProduct } from '@jabita/core/api/staff-catalog';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Thumbnail } from '../../../components/ui/Thumbnail';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { opacity, space } from '../../../theme/tokens';
import { provincesWith } from './use-found-products';

interface Props {
  product: StaffProduct;
  isOpen: boolean;
  onEdit(productId: string): void;
}

export const CatalogRow = memo(function CatalogRow({ product, isOpen, onEdit }: Props): ReactNode {
  const styles = useStyles();
  const { t, money, nameOf } = useWording();
  const { active } = product;
  const count = provincesWith(product);

  return (
    <Card onPress={() => onEdit(product.id)} style={[styles.row, isOpen && styles.open]}>
      <Thumbnail url={product.imageUrls[0]} style={!active && styles.faded} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {nameOf(product)}
        </Text>
        <Text variant="small" color="textSoft" numberOfLines={1}>
          {product.unit} · {product.sku}
        </Text>
        <Row spread wrap gap="xs">
          <Text variant="label" color="link">
            {money(product.priceEurCents, 'EUR')} · {money(product.priceUsdCents, 'USD')}
          </Text>
          {active && count > 0 ? (
            <Text variant="small" color="textSoft">
              {t('staffCatalog.stockedIn', { count })}
            </Text>
          ) : (
            <Pill
              tone={active ? 'warning' : 'neutral'}
              label={t(active ? 'staffCatalog.soldOut' : 'staffCatalog.hidden')}
            />
          )}
        </Row>
      </View>
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  open: { borderColor: colors.link, backgroundColor: colors.tint },
  faded: { opacity: opacity.disabled },
}));
