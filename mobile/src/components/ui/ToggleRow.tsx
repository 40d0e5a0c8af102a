import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { iconSize, radius, size, space } from '../../theme/tokens';
import { Tappable } from './Tappable';
import { TitleAndDetail } from './TitleAndDetail';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch: a platform's own is too small a target on the web. */
export function ToggleRow({ label, detail, value, disabled, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <TitleAndDetail title={label} detail={detail} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: size.control,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.textMuted,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.fill },
  knob: {
    width: iconSize.lg,
    height: iconSize.lg,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
  },
}));
