import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/theme';

/** Keeps the phone's clock readable once a `Hero` has scrolled away from under it. */
export function StatusBarCover(): ReactNode {
  return <View style={[useStyles().cover, { height: useSafeAreaInsets().top }]} />;
}

const useStyles = themedStyles((colors) => ({
  cover: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.heroFrom },
}));
