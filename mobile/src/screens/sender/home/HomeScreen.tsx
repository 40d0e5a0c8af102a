import type { ReactNode } from 'react';
import { Loaded } from '../../../components/states/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { StatusBarCover } from '../../../components/ui/StatusBarCover';
import { useCatalogQuery } from '../../../store/catalog-api';
import { Greeting } from './Greeting';
import { ProvinceChoice } from './ProvinceChoice';
import { Storefront } from './Storefront';

export function HomeScreen(): ReactNode {
  const query = useCatalogQuery();
  return (
    <Screen>
      <ProvinceChoice>
        <Loaded query={query} headerMeanwhile={<Greeting />}>
          {(catalog) => <Storefront catalog={catalog} refetch={query.refetch} />}
        </Loaded>
      </ProvinceChoice>
      <StatusBarCover />
    </Screen>
  );
}
