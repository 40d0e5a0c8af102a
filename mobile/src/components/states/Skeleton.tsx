import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useWording } from '../../i18n/wording';
import { layout, pageContent } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { opacity, pictureSize, radius, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';

const CARDS = [1, 2, 3, 4];
const LINE_WIDTHS = ['80%', '45%', '30%'] as const;

export function Skeleton(): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const [pulse] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(pulse, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const breathing = Animated.loop(Animated.sequence([fadeTo(opacity.disabled), fadeTo(1)]));
    breathing.start();
    return () => breathing.stop();
  }, [pulse]);

  return (
    <View role="progressbar" aria-label={t('common.loading')} style={[pageContent, styles.clipped]}>
      {CARDS.map((card) => (
        <Card key={card}>
          <Animated.View style={[styles.shapes, { opacity: pulse }]}>
            <View style={styles.picture} />
            <Column gap="md" style={layout.fill}>
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </Column>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  clipped: { flexShrink: 1, overflow: 'hidden' },
  shapes: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: {
    width: pictureSize.lg,
    aspectRatio: 1,
    borderRadius: radius.picture,
    backgroundColor: colors.border,
  },
  line: { height: space.md, borderRadius: radius.round, backgroundColor: colors.border },
}));
