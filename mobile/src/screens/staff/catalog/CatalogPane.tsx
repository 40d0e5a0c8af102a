import { MINUTE, SECOND } from '@jabita/core/time';
import { memo, type ReactNode } from 'react';
import { Loaded } from '../../../components/states/Loaded';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { useStaffProductsQuery } from '../../../store/staff-catalog-api';
import { CatalogList, type Editing } from './CatalogList';

// The list is large, and each product is fetched anew when it is opened.
const FRESH_FOR_MS = 10 * MINUTE;

export const CatalogPane = memo(function CatalogPane(editing: Editing): ReactNode {
  const { t } = useWording();
  const query = useStaffProductsQuery(undefined, {
    refetchOnFocus: false,
    refetchOnMountOrArgChange: FRESH_FOR_MS / SECOND,
  });

  return (
    <Screen>
      <TopBar isTab title={t('screens.Catalog')}>
        <IconButton
          icon="add"
          color="onFill"
          background="fill"
          label={t('staffCatalog.newProduct')}
          onPress={() => editing.onEdit()}
        />
      </TopBar>
      <Loaded query={query} freshForMs={FRESH_FOR_MS}>
        {(products) => <CatalogList {...editing} products={products} query={query} />}
      </Loaded>
    </Screen>
  );
});
