import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  amount: string;
  color?: ColorName;
  isTotal?: boolean;
}

export function AmountRow({ label, amount, color, isTotal }: Props): ReactNode {
  return (
    <Row>
      <Text variant={isTotal ? 'section' : 'body'} color={color} style={layout.fill}>
        {label}
      </Text>
      <Text variant={isTotal ? 'section' : 'strong'} color={color}>
        {amount}
      </Text>
    </Row>
  );
}
