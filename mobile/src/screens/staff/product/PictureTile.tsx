import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { themedStyles } from '../../../theme/theme';
import { pictureSize, radius, space } from '../../../theme/tokens';

interface Props {
  url: string;
  /** From 1, which is the cover. */
  place: number;
  disabled?: boolean;
  onMakeCover(): void;
  onRemove(): void;
}

export function PictureTile({ url, place, disabled, onMakeCover, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View style={[styles.tile, place === 1 && styles.cover]}>
      <Image source={url} accessibilityLabel="" style={styles.picture} />
      <Row spread gap="xs">
        {place === 1 ? (
          <Text variant="caption" color="link" centered style={styles.caption}>
            {t('staffCatalog.pictures.cover')}
          </Text>
        ) : (
          <IconButton
            icon="star-outline"
            label={t('staffCatalog.pictures.makeFirst', { place })}
            disabled={disabled}
            onPress={onMakeCover}
          />
        )}
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('staffCatalog.pictures.remove', { place })}
          disabled={disabled}
          onPress={onRemove}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: pictureSize.xl + space.md,
    borderRadius: radius.picture,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  cover: { borderColor: colors.link },
  picture: { width: '100%', aspectRatio: 1, backgroundColor: colors.tint },
  caption: { flex: 1, marginLeft: space.xs, marginRight: -space.sm },
}));
