import { LIMITS } from '@jabita/core/limits';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { useWording } from '../../../i18n/wording';
import { canPickFrom, pickPhoto, type PhotoSource } from '../../../services/pick-photo';
import { PictureTile } from './PictureTile';
import type { Pictures } from './use-pictures';

interface Props {
  pictures: Pictures;
  disabled?: boolean;
}

export function PicturesCard({ pictures, disabled }: Props): ReactNode {
  const { t } = useWording();
  const [problem, setProblem] = useState<string>();
  const isFull = pictures.shown.length >= LIMITS.productImages;

  async function pick(source: PhotoSource): Promise<void> {
    const choice = await pickPhoto(source);
    setProblem(choice.problem && t(`staffOrders.photoProblem.${choice.problem}`));
    if (choice.photo) pictures.add(choice.photo);
  }

  return (
    <Card title={t('staffCatalog.pictures.title')}>
      {pictures.shown.length > 0 && (
        <Row wrap gap="md">
          {pictures.shown.map(({ key, url }, index) => (
            <PictureTile
              key={key}
              url={url}
              place={index + 1}
              disabled={disabled}
              onMakeCover={() => pictures.makeCover(key)}
              onRemove={() => pictures.remove(key)}
            />
          ))}
        </Row>
      )}
      {problem !== undefined && <Notice tone="danger" text={problem} />}
      {isFull ? (
        <Notice tone="info" icon="images" text={t('errors.too_many_images')} />
      ) : (
        <Row wrap>
          {(['library', 'camera'] as const).filter(canPickFrom).map((source) => (
            <Button
              key={source}
              kind="secondary"
              icon={source === 'camera' ? 'camera-outline' : 'image-outline'}
              label={t(`staffCatalog.pictures.${source}`)}
              disabled={disabled}
              onPress={() => void pick(source)}
              style={styles.source}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
