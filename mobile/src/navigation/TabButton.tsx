import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import { useWording } from '../i18n/wording';
import { selectCartUnits } from '../store/cart';
import { useAppSelector } from '../store/store';
import { themedStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import type { TabRoutes } from '../types/routes';

interface Props {
  name: keyof TabRoutes;
  icons: [idle: IconName, active: IconName];
  isActive: boolean;
  inSidebar?: boolean;
  onPress(): void;
}

// Five labels must share the width of a small phone.
const LARGEST_TEXT_SCALE = 1.2;

export function TabButton({
  name,
  icons: [idle, active],
  isActive,
  inSidebar,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const count = useAppSelector((state) => (name === 'Cart' ? selectCartUnits(state) : 0));
  const title = t(`screens.${name}`);
  const color = isActive ? 'link' : 'textMuted';

  return (
    <Tappable
      role="tab"
      aria-selected={isActive}
      aria-label={count > 0 ? `${title}, ${count}` : title}
      onPress={onPress}
      style={inSidebar ? [styles.inSidebar, isActive && styles.active] : styles.inBar}
    >
      <View>
        <Icon name={isActive ? active : idle} size="lg" color={color} />
        {count > 0 && (
          <View style={styles.badgePlace}>
            <Text
              variant="caption"
              color="onAccent"
              centered
              maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
              style={styles.badge}
            >
              {count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={inSidebar ? 'strong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      >
        {title}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  inBar: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.sm },
  inSidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.md,
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.tint },
  badgePlace: {
    position: 'absolute',
    top: -space.xs,
    left: space.lg,
    width: space.xxl * 2,
    alignItems: 'flex-start',
  },
  badge: {
    minWidth: space.xl,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    overflow: 'hidden',
  },
}));
