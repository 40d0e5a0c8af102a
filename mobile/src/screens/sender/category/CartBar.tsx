import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ViewCartButton } from '../../../components/catalog/ViewCartButton';
import { useWording } from '../../../i18n/wording';
import { selectCartUnits } from '../../../store/cart';
import { useAppSelector } from '../../../store/store';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

/** How much of the list's end the bar covers, however large its text makes it. */
export const CART_BAR_OVERLAP = space.lg;

export function CartBar(): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const units = useAppSelector(selectCartUnits);
  if (units === 0) return null;
  return (
    <View style={[layout.column, styles.bar]}>
      <ViewCartButton label={`${t('shop.viewCart')} · ${units}`} style={styles.button} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { marginTop: -CART_BAR_OVERLAP, paddingHorizontal: space.lg, paddingBottom: space.md },
  button: { boxShadow: `0 2px 16px ${colors.shade}` },
}));
