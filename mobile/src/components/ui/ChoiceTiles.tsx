import type { ReactNode } from 'react';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { asRadio, type Option } from './option';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A few options, all in view: two to a line, or one where the text needs the room. */
export function ChoiceTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            {...asRadio(option, selected, onChange)}
            style={[styles.tile, selected && styles.selected]}
          >
            <Row>
              {option.icon && <Icon name={option.icon} color={selected ? 'link' : 'textSoft'} />}
              <Text variant="strong" style={layout.shrink}>
                {option.label}
              </Text>
            </Row>
            {option.detail !== undefined && (
              <Text variant="small" color="textSoft">
                {option.detail}
              </Text>
            )}
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.tint },
}));
