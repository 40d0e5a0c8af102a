import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { layout } from '../../../theme/layout';

interface Props {
  icon: IconName;
  label: string;
  value: string;
}

export function Fact({ icon, label, value }: Props): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <View style={layout.fill}>
        <Text variant="small" color="textMuted">
          {label}
        </Text>
        <Text variant="strong">{value}</Text>
      </View>
    </Row>
  );
}
