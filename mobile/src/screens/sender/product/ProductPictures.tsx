import type { Product } from '@jabita/core/api/catalog';
import { thumbnailUrl } from '@jabita/core/links';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Slides } from '../../../components/catalog/Slides';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { radius, size, space } from '../../../theme/tokens';

/** Square, and never so tall that the name and price fall out of view. */
export function ProductPictures({ product }: { product: Product }): ReactNode {
  const styles = useStyles();
  const { t, nameOf } = useWording();
  const { width, height } = useWindowDimensions();
  const fillsWidth = width <= Math.min(size.dialog, height * 0.52);
  const side = fillsWidth ? width : Math.round(Math.min(size.dialog, height * 0.42));
  const { imageUrls } = product;

  const labelOf = (index: number): string =>
    t('shop.pictureOf', { name: nameOf(product), position: index + 1, total: imageUrls.length });

  return (
    <View style={[styles.pictures, { width: side }, !fillsWidth && styles.inset]}>
      <Slides
        key={imageUrls.join()}
        items={imageUrls}
        height={side}
        renderSlide={(url, { index }) => (
          <View style={[styles.frame, !fillsWidth && styles.rounded]}>
            <Image
              source={url}
              // The list has loaded this one already, so it shows at once and offline.
              placeholder={thumbnailUrl(url)}
              placeholderContentFit="contain"
              contentFit="contain"
              accessible
              accessibilityLabel={labelOf(index)}
              style={layout.fill}
            />
          </View>
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pictures: { alignSelf: 'center' },
  inset: { marginTop: space.lg },
  frame: { flex: 1, backgroundColor: colors.tint, overflow: 'hidden', pointerEvents: 'none' },
  rounded: { borderRadius: radius.card },
}));
