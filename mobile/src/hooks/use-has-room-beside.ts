import { useWindowDimensions } from 'react-native';
import { size } from '../theme/tokens';

/** Whether a detail fits beside its list. Where it does not, the caller pushes a screen. */
export function useHasRoomBeside(): boolean {
  return useWindowDimensions().width >= size.sidebar + 2 * size.pane;
}
