import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { iconSize } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorName;
}

/** Only decoration: whatever holds it carries the label. */
export function Icon({ name, size = 'md', color = 'textSoft' }: Props): ReactNode {
  return <Ionicons name={name} size={iconSize[size]} color={useColors()[color]} aria-hidden />;
}
