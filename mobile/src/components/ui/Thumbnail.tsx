import { thumbnailUrl } from '@jabita/core/links';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { pictureSize, radius } from '../../theme/tokens';
import { Icon } from './Icon';

interface Props {
  /** A catalog picture's full address. Only its small rendition is loaded. */
  url: string | null | undefined;
  /** `fill` is a square as wide as its parent. */
  size?: keyof typeof pictureSize | 'fill';
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({ url, size = 'md', style }: Props): ReactNode {
  const styles = useStyles();
  const square =
    size === 'fill' ? styles.fill : { width: pictureSize[size], height: pictureSize[size] };
  return (
    <View style={[styles.frame, square, style]}>
      {url ? (
        <Image
          source={thumbnailUrl(url)}
          recyclingKey={url}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="bag-handle-outline" color="link" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.picture,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  fill: { width: '100%', aspectRatio: 1 },
}));
