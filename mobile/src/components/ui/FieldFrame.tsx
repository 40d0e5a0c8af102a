import type { ReactNode } from 'react';
import { themedStyles } from '../../theme/theme';
import { radius, size } from '../../theme/tokens';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldWords {
  label: string;
  /** For a field that its icon and placeholder explain. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

interface Props extends FieldWords {
  focused?: boolean;
  children: ReactNode;
}

/** A field's box, with its label above and its error below. */
export function FieldFrame({ label, hideLabel, hint, error, focused, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Row style={[styles.box, focused && styles.focused, error !== undefined && styles.wrong]}>
        {children}
      </Row>
      {error !== undefined && (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    gap: 0,
    minHeight: size.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 3px ${colors.tint}` },
  wrong: { borderColor: colors.danger },
}));
