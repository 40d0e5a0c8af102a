import type { ReactNode } from 'react';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  label: string;
  /** Given, the chip is one of a set of filters; left out, it is a plain button. */
  selected?: boolean;
  leading?: ReactNode;
}

export function Chip({ label, selected, leading, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected]}
      {...rest}
    >
      {leading}
      <Text variant="label" color={selected ? 'onFill' : 'text'}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
