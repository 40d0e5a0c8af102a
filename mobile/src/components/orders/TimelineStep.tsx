import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Column } from '../ui/Column';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface StepPlace {
  progress: 'done' | 'current' | 'ahead';
  isLast: boolean;
}

interface Props extends StepPlace {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

const DOT = 30;

/** One dot of a vertical timeline. Its parent has the role `list`. */
export function TimelineStep({
  icon,
  title,
  detail,
  progress,
  isLast,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const isReached = progress !== 'ahead';
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View
          style={[styles.dot, isReached && styles.reached, progress === 'current' && styles.halo]}
        >
          <Icon name={icon} size="sm" color={isReached ? 'onFill' : 'textMuted'} />
        </View>
        {!isLast && <View style={[styles.line, progress === 'done' && styles.reached]} />}
      </View>
      <Column style={[styles.story, !isLast && styles.spaced]}>
        <View style={styles.heading}>
          <Text variant="strong" color={isReached ? 'text' : 'textMuted'}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="small" color="textMuted">
              {detail}
            </Text>
          )}
        </View>
        {children}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  line: { flex: 1, width: 3, backgroundColor: colors.border },
  reached: { backgroundColor: colors.fill },
  halo: { boxShadow: `0 0 0 4px ${colors.tint}` },
  story: { flex: 1, minWidth: 0 },
  heading: { minHeight: DOT, justifyContent: 'center' },
  spaced: { paddingBottom: space.md },
}));
