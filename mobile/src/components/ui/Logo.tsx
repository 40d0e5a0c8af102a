import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import logo from '../../../assets/logo.webp';
import { useColors } from '../../theme/theme';

export function Logo({ side }: { side: number }): ReactNode {
  const frame = { width: side, height: side, borderRadius: side / 4, borderWidth: 1 };
  return (
    <Image source={logo} accessibilityLabel="" style={[frame, { borderColor: useColors().rim }]} />
  );
}
