import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { themedStyles, useColors } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';

const OVERLAP = space.xxl;

/** A gradient header. The first card of the padded content that follows overlaps its edge. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { heroFrom, heroTo } = useColors();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <LinearGradient
      colors={[heroFrom, heroTo]}
      start={[0.2, 0]}
      end={[0.8, 1]}
      style={[styles.hero, { paddingTop: top }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      <View style={[layout.column, styles.content]}>{children}</View>
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    marginBottom: -(OVERLAP + space.lg),
    paddingBottom: OVERLAP,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.heroFrom,
    overflow: 'hidden',
  },
  content: { gap: space.xs, padding: space.lg, paddingTop: space.md },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colors.glow,
  },
  upperCircle: { top: -110, right: -94, width: 220 },
  lowerCircle: { bottom: -72, left: -72, width: 140 },
}));
