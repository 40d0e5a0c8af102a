import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import type { ColorName } from '../../../theme/colors';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { radius, space } from '../../../theme/tokens';

interface Props {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
  opensList?: boolean;
  onPress(): void;
}

export function HeroButton({
  label,
  icon,
  iconColor = 'onFill',
  opensList,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.target}>
      <Row style={styles.pill}>
        <Icon name={icon} size="sm" color={iconColor} />
        <Text variant="label" color="onFill" style={layout.shrink}>
          {label}
        </Text>
        {opensList && <Icon name="chevron-down" size="sm" color="onFill" />}
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.shade,
  },
}));
