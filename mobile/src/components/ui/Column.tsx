import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { gaps } from '../../theme/layout';
import type { Space } from '../../theme/tokens';

export function Column({ gap = 'sm', style, ...rest }: ViewProps & { gap?: Space }): ReactNode {
  return <View style={[gaps[gap], style]} {...rest} />;
}
