import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../i18n/wording';
import { themedStyles } from '../../theme/theme';
import { opacity, radius, space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

interface Props {
  count: number;
  current: number;
  disabled: boolean;
  onPrevious(): void;
  onNext(): void;
}

/** Dots, between arrows for those who do not swipe. */
export function SlideControls({ count, current, disabled, onPrevious, onNext }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const arrow = { color: 'textMuted', disabled } as const;
  return (
    <Row style={styles.controls}>
      <IconButton {...arrow} icon="chevron-back" label={t('shop.previous')} onPress={onPrevious} />
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === current && styles.currentDot]} />
      ))}
      <IconButton {...arrow} icon="chevron-forward" label={t('shop.next')} onPress={onNext} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: { alignSelf: 'center' },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.textMuted,
    opacity: opacity.disabled,
  },
  currentDot: { width: space.xl, backgroundColor: colors.link, opacity: 1 },
}));
