import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { IconButton } from '../../../../components/ui/IconButton';
import { Notice } from '../../../../components/ui/Notice';
import { Row } from '../../../../components/ui/Row';
import { useWording } from '../../../../i18n/wording';
import { canPickFrom, pickPhoto, type PhotoSource } from '../../../../services/pick-photo';
import { themedStyles } from '../../../../theme/theme';
import { radius, space } from '../../../../theme/tokens';
import type { PickedFile } from '../../../../types/picked-file';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface Props {
  photo: PickedFile | undefined;
  onChange(photo: PickedFile | undefined): void;
  /** Shrinking takes a moment, and saving meanwhile would leave the photo behind. */
  onBusy(isBusy: boolean): void;
}

export function PhotoField({ photo, onChange, onBusy }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const [trouble, setTrouble] = useState<string>();

  async function pick(source: PhotoSource): Promise<void> {
    onBusy(true);
    const { photo: picked, problem } = await pickPhoto(source, { alwaysJpeg: true });
    onBusy(false);
    setTrouble(problem && t(`staffOrders.photoProblem.${problem}`));
    if (picked) onChange(picked);
  }

  if (photo) {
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
  return (
    <>
      <Row wrap>
        {SOURCES.filter(({ source }) => canPickFrom(source)).map(({ source, icon }) => (
          <Button
            key={source}
            kind="secondary"
            icon={icon}
            label={t(`staffOrders.note.${source}`)}
            onPress={() => void pick(source)}
            style={styles.source}
          />
        ))}
      </Row>
      {trouble !== undefined && <Notice tone="danger" text={trouble} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  source: { flexGrow: 1 },
  preview: {
    aspectRatio: 2,
    alignItems: 'flex-end',
    padding: space.sm,
    borderRadius: radius.picture,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
}));
