import { PROVINCE_NAMES, type ProvinceId } from '@jabita/core/provinces';
import { useState, type ReactNode } from 'react';
import { PROVINCE_OPTIONS } from '../../../components/forms/options';
import { Icon } from '../../../components/ui/Icon';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { radius, space } from '../../../theme/tokens';
import type { Queue } from './use-queue';

export function ProvinceFilter({ queue: { province, setProvince } }: { queue: Queue }): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const shown = province ? PROVINCE_NAMES[province] : t('staffQueue.allCuba');

  return (
    <>
      <Tappable
        aria-label={`${t('common.province')}: ${shown}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="location" color="link" />
        <Text variant="label" numberOfLines={1} style={layout.shrink}>
          {shown}
        </Text>
        <Icon name="chevron-down" size="sm" color="text" />
      </Tappable>
      <OptionSheet<ProvinceId | 'all'>
        title={t('common.province')}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: 'all', label: t('common.allProvinces') }, ...PROVINCE_OPTIONS]}
        value={province ?? 'all'}
        onChange={(chosen) => setProvince(chosen === 'all' ? undefined : chosen)}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    maxWidth: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
