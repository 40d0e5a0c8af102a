import { useCallback, type ReactNode } from 'react';
import { DiscardDialog } from '../../../components/forms/DiscardDialog';
import { ListBesideDetail } from '../../../components/staff/ListBesideDetail';
import { Signpost } from '../../../components/states/Signpost';
import { useHasRoomBeside } from '../../../hooks/use-has-room-beside';
import { useWording } from '../../../i18n/wording';
import type { ScreenProps } from '../../../types/routes';
import { ProductEditor } from '../product/ProductEditor';
import { CatalogPane } from './CatalogPane';
import { useOpenProduct } from './use-open-product';

const NEW = 'new';

export function CatalogScreen({ route, navigation }: ScreenProps<'Catalog'>): ReactNode {
  const { t } = useWording();
  const hasRoom = useHasRoomBeside();
  const { openId, hasUnsaved, setHasUnsaved, question } = useOpenProduct({ route, navigation });
  const show = (productId?: string): void => navigation.setParams({ productId });

  const edit = useCallback(
    (productId?: string) =>
      hasRoom
        ? navigation.setParams({ productId: productId ?? NEW })
        : navigation.navigate('ProductEditor', { productId }),
    [hasRoom, navigation],
  );

  const detail = openId ? (
    <ProductEditor
      key={openId}
      productId={openId === NEW ? undefined : openId}
      onSaved={show}
      beside={{ onClose: () => show(undefined), onUnsavedChange: setHasUnsaved }}
    />
  ) : (
    <Signpost
      icon="pricetags-outline"
      title={t('staffCatalog.noneOpen')}
      message={t('staffCatalog.noneOpenDetail')}
    />
  );

  return (
    <>
      <ListBesideDetail
        list={<CatalogPane openId={hasRoom ? openId : undefined} onEdit={edit} />}
        detail={detail}
        holdsDetail={hasUnsaved}
      />
      <DiscardDialog {...question} />
    </>
  );
}
