import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import type { TextVariant } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  variant?: TextVariant;
}

/** The words of a row, which take the room that its icons and controls leave. */
export function TitleAndDetail({ title, detail, variant = 'strong' }: Props): ReactNode {
  return (
    <View style={layout.fill}>
      <Text variant={variant}>{title}</Text>
      {detail !== undefined && (
        <Text variant="small" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}
