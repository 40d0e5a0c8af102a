import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { radius, size, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { asRadio, type Option } from './option';
import { Sheet, type SheetProps } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> extends SheetProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Choosing closes it. Any children stand below the options. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  children,
  ...sheet
}: Props<Value>): ReactNode {
  const styles = useStyles();

  function choose(chosen: Value): void {
    sheet.onClose();
    onChange(chosen);
  }

  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title} style={styles.options}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Tappable
              key={option.value}
              {...asRadio(option, selected, choose)}
              style={[styles.option, selected && styles.selected]}
            >
              {option.icon && <Icon name={option.icon} />}
              <View style={layout.fill}>
                <Text variant={selected ? 'strong' : 'body'}>{option.label}</Text>
                {option.detail !== undefined && (
                  <Text variant="small" color="textSoft">
                    {option.detail}
                  </Text>
                )}
              </View>
              {selected && <Icon name="checkmark" color="link" />}
            </Tappable>
          );
        })}
      </View>
      {children}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  options: { marginHorizontal: -space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.tint },
}));
