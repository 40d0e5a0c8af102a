import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { CopyButton } from '../ui/CopyButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  value: string;
  /** What a bank's form takes, where that differs from what reads well. */
  copied?: string;
}

export function CopyRow({ label, value, copied = value }: Props): ReactNode {
  return (
    <Row>
      <View style={layout.fill}>
        <Text variant="small" color="textSoft">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </View>
      <CopyButton what={label} text={copied} />
    </Row>
  );
}
