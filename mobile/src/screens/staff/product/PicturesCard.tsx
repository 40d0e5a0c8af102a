import { LIMITS } from '@jabita/core/limits';
import type { ReactNode } from 'react';
import { PhotoButtons } from '../../../components/staff/PhotoButtons';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { useWording } from '../../../i18n/wording';
import { PictureTile } from './PictureTile';
import type { Pictures } from './use-pictures';

interface Props {
  pictures: Pictures;
  disabled?: boolean;
  onBusy(isBusy: boolean): void;
}

export function PicturesCard({ pictures, disabled, onBusy }: Props): ReactNode {
  const { t } = useWording();
  const isFull = pictures.shown.length >= LIMITS.productImages;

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
      {isFull ? (
        <Notice tone="info" icon="images" text={t('errors.too_many_images')} />
      ) : (
        <PhotoButtons disabled={disabled} onPicked={pictures.add} onBusy={onBusy} />
      )}
    </Card>
  );
}
