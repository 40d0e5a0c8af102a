import type { Product } from '@jabita/core/api/catalog';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Slides } from '../../../components/catalog/Slides';
import { space } from '../../../theme/tokens';
import { ComboSlide } from './ComboSlide';

const MOST_SLIDES = 6;
const SLIDE_HEIGHT = 172;

export function ComboBanner({ onSale }: { onSale: Product[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const combos = onSale.filter((product) => product.isCombo).slice(0, MOST_SLIDES);
  if (combos.length === 0) return null;
  return (
    <View style={styles.edgeToEdge}>
      <Slides
        key={combos.map(({ id }) => id).join()}
        items={combos}
        height={SLIDE_HEIGHT * Math.max(1, fontScale)}
        renderSlide={(combo, { inFront }) => <ComboSlide combo={combo} inFront={inFront} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
