import type { Product } from '@jabita/core/api/catalog';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Slides } from '../../../components/catalog/Slides';
import { space } from '../../../theme/tokens';
import { ComboSlide } from './ComboSlide';

const SLIDE_HEIGHT = 172;

export const ComboBanner = memo(
  function ComboBanner({ combos }: { combos: Product[] }): ReactNode {
    const { fontScale } = useWindowDimensions();
    if (combos.length === 0) return null;
    return (
      <View style={styles.edgeToEdge}>
        <Slides
          key={combos.length}
          items={combos}
          height={SLIDE_HEIGHT * Math.max(1, fontScale)}
          renderSlide={(combo, { inFront }) => <ComboSlide combo={combo} inFront={inFront} />}
        />
      </View>
    );
  },
  (before, now) => shallowEqual(before.combos, now.combos),
);

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
