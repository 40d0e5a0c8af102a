import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { size, space } from '../../theme/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import { Column } from '../ui/Column';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Signpost({ icon, tone, title, message, action }: Props): ReactNode {
  return (
    <Column gap="md" style={styles.signpost}>
      <IconTile icon={icon} tone={tone} large />
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSoft" centered>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  signpost: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
  },
  action: { alignSelf: 'stretch', marginTop: space.sm },
});
