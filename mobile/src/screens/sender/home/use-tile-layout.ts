import { useWindowDimensions } from 'react-native';
import { useIsWide } from '../../../hooks/use-is-wide';
import { size, space } from '../../../theme/tokens';

const TILE_WIDTH = 152;

/** A phone scrolls through a whole shelf. A wide screen shows the `count` that fill its column. */
export function useTileLayout(): { width: number; count?: number } {
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  const least = TILE_WIDTH * Math.max(1, fontScale);
  if (!isWide) return { width: least };

  const room = Math.min(width - size.sidebar, size.column) - 2 * space.lg + space.md;
  const count = Math.max(1, Math.floor(room / (least + space.md)));
  return { width: room / count - space.md, count };
}
