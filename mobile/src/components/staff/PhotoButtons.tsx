import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../i18n/wording';
import { canPickFrom, pickPhoto, type PhotoSource } from '../../services/pick-photo';
import type { PickedFile } from '../../types/picked-file';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface Props {
  alwaysJpeg?: boolean;
  disabled?: boolean;
  onPicked(photo: PickedFile): void;
  /** Shrinking takes a moment, and saving meanwhile would leave the photo behind. */
  onBusy(isBusy: boolean): void;
}

export function PhotoButtons({ alwaysJpeg, disabled, onPicked, onBusy }: Props): ReactNode {
  const { t } = useWording();
  const [trouble, setTrouble] = useState<string>();

  async function pick(source: PhotoSource): Promise<void> {
    onBusy(true);
    const { photo, problem } = await pickPhoto(source, { alwaysJpeg });
    onBusy(false);
    setTrouble(problem && t(`photo.problem.${problem}`));
    if (photo) onPicked(photo);
  }

  return (
    <>
      <Row wrap>
        {SOURCES.filter(({ source }) => canPickFrom(source)).map(({ source, icon }) => (
          <Button
            key={source}
            kind="secondary"
            icon={icon}
            label={t(`photo.${source}`)}
            disabled={disabled}
            onPress={() => void pick(source)}
            style={styles.source}
          />
        ))}
      </Row>
      {trouble !== undefined && <Notice tone="danger" text={trouble} />}
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
