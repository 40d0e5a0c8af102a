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
  size?: keyof typeof pictureSize;
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({ url, size = 'md', style }: Props): ReactNode {
  const styles = useStyles();
  const side = pictureSize[size];
  return (
    <View style={[styles.frame, { width: side, height: side }, style]}>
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
}));
