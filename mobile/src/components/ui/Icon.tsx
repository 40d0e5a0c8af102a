import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { Icons } from '../../theme/fonts';
import { useColors } from '../../theme/theme';
import { iconSize } from '../../theme/tokens';

export type IconName = keyof typeof Icons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorName;
}

/** Only decoration: whatever holds it carries the label. */
export function Icon({ name, size = 'md', color = 'textSoft' }: Props): ReactNode {
  return <Icons name={name} size={iconSize[size]} color={useColors()[color]} aria-hidden />;
}
