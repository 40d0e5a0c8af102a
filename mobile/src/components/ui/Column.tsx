import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, type Space } from '../../theme/tokens';

export function Column({ gap = 'sm', style, ...rest }: ViewProps & { gap?: Space }): ReactNode {
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}
