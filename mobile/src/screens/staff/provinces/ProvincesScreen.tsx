import type { ReactNode } from 'react';
import { Loaded } from '../../../components/states/Loaded';
import { Page } from '../../../components/ui/Page';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { useProvincesQuery } from '../../../store/staff-provinces-api';
import { ProvinceCard } from './ProvinceCard';

export function ProvincesScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen>
      <TopBar title={t('screens.Provinces')} />
      <Loaded query={useProvincesQuery()}>
        {(provinces) => (
          <Page>
            <Text color="textSoft">{t('staffCatalog.provinces.intro')}</Text>
            <Row wrap gap="md">
              {provinces.map((province) => (
                <ProvinceCard key={province.id} province={province} />
              ))}
            </Row>
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
