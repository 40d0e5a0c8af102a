import type { Province } from '@jabita/core/api/catalog';
import type { ProvinceChanges } from '@jabita/core/api/staff-catalog';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { ToggleRow } from '../../../components/ui/ToggleRow';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { useChangeProvinceMutation } from '../../../store/staff-provinces-api';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';
import { PauseDialog } from './PauseDialog';

export function ProvinceCard({ province }: { province: Province }): ReactNode {
  const { t } = useWording();
  const { sayFailure } = useToast();
  const [changeProvince, { isLoading }] = useChangeProvinceMutation();
  const [isPausing, setIsPausing] = useState(false);
  const { id, name, active } = province;

  function change(changes: ProvinceChanges): void {
    changeProvince({ id, ...changes })
      .unwrap()
      .catch(sayFailure);
  }

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row>
        <Icon name="location" color="link" />
        <Text variant="section" role="heading" style={layout.fill}>
          {name}
        </Text>
        {!active && <Pill tone="warning" icon="pause" label={t('common.paused')} />}
      </Row>
      <ToggleRow
        label={t('staffCatalog.provinces.open')}
        value={active}
        disabled={isLoading}
        onChange={() => (active ? setIsPausing(true) : change({ active: true, notice: null }))}
      />
      {!active && (
        <Notice
          icon="megaphone"
          text={province.notice ?? t('errors.province_paused')}
          action={{
            label: t('staffCatalog.provinces.editNotice'),
            onPress: () => setIsPausing(true),
          }}
        />
      )}
      <ToggleRow
        label={t('staffCatalog.provinces.express')}
        value={province.expressAvailable}
        disabled={isLoading}
        onChange={(expressAvailable) => change({ expressAvailable })}
      />
      <PauseDialog province={province} visible={isPausing} onClose={() => setIsPausing(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    alignSelf: 'stretch',
    gap: space.xs,
    paddingBottom: space.sm,
  },
});
