import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, useColors } from '../../theme/theme';
import { size, space, typography } from '../../theme/tokens';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface FieldProps extends FieldWords, Omit<TextInputProps, 'style' | 'onFocus'> {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error} focused={focused}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        style={[styles.input, icon && styles.afterIcon, input.multiline && styles.multiline]}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  icon: { paddingLeft: space.lg },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: colors.text,
    // No line height: iOS then draws typed text off-centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterIcon: { paddingLeft: space.sm },
  multiline: { minHeight: size.target * 2, textAlignVertical: 'top' },
}));
