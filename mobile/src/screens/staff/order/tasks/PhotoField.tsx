import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoButtons } from '../../../../components/staff/PhotoButtons';
import { IconButton } from '../../../../components/ui/IconButton';
import { useWording } from '../../../../i18n/wording';
import { themedStyles } from '../../../../theme/theme';
import { radius, space } from '../../../../theme/tokens';
import type { PickedFile } from '../../../../types/picked-file';

interface Props {
  photo: PickedFile | undefined;
  onChange(photo: PickedFile | undefined): void;
  onBusy(isBusy: boolean): void;
}

export function PhotoField({ photo, onChange, onBusy }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();

  if (!photo) return <PhotoButtons alwaysJpeg onPicked={onChange} onBusy={onBusy} />;

  return (
    <View style={styles.preview}>
      <Image
        source={photo.uri}
        contentFit="contain"
        cachePolicy="none"
        accessibilityLabel={t('order.event.photo')}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        background="surface"
        label={t('staffOrders.note.removePhoto')}
        onPress={() => onChange(undefined)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    aspectRatio: 2,
    alignItems: 'flex-end',
    padding: space.sm,
    borderRadius: radius.picture,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
}));
