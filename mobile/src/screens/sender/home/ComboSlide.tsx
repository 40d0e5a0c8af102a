import type { Product } from '@jabita/core/api/catalog';
import { descriptionIn } from '@jabita/core/description';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Price } from '../../../components/catalog/Price';
import { Column } from '../../../components/ui/Column';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { Thumbnail } from '../../../components/ui/Thumbnail';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { pictureSize, radius, space } from '../../../theme/tokens';

interface Props {
  combo: Product;
  inFront: boolean;
}

export const ComboSlide = memo(function ComboSlide({ combo, inFront }: Props): ReactNode {
  const styles = useStyles();
  const { t, nameOf, language } = useWording();
  const navigation = useAppNavigation();
  return (
    <Tappable
      tabIndex={inFront ? 0 : -1}
      onPress={() => inFront && navigation.navigate('Product', { productId: combo.id })}
      style={styles.slide}
    >
      <Column gap="xs" style={layout.fill}>
        <Row>
          <Pill tone="accent" label={t('shop.combo')} />
        </Row>
        <Text variant="section" numberOfLines={2}>
          {nameOf(combo)}
        </Text>
        <Text variant="small" color="textSoft" numberOfLines={2}>
          {descriptionIn(language, combo).summary}
        </Text>
        <Price product={combo} />
      </Column>
      <View style={styles.picture}>
        <Thumbnail url={combo.imageUrls[0]} size="fill" />
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  slide: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.warningWash,
  },
  // A mouse would drag the picture out of the page instead of turning the slide.
  picture: { width: '44%', maxWidth: pictureSize.tile, pointerEvents: 'none' },
}));
