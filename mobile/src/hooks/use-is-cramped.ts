import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** On a narrow phone, or with large text, a line has room only for what it needs most. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
