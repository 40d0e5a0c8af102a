import { APPEARANCES, LANGUAGES, type Appearance } from '@jabita/core/preferences';
import type { ReactNode } from 'react';
import { CurrencyTiles } from '../../../components/account/CurrencyTiles';
import { Card } from '../../../components/ui/Card';
import { ChoiceTiles } from '../../../components/ui/ChoiceTiles';
import type { IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { prefer, selectAppearance } from '../../../store/profile';
import { useAppDispatch, useAppSelector } from '../../../store/store';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  light: 'sunny-outline',
  dark: 'moon-outline',
  auto: 'phone-portrait-outline',
};

export function PreferenceCards({ isShopper }: { isShopper: boolean }): ReactNode {
  const { t, language } = useWording();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  return (
    <>
      <Card title={t('settings.appearance')}>
        <ChoiceTiles
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          value={appearance}
          onChange={(chosen) => dispatch(prefer({ appearance: chosen }))}
        />
      </Card>
      <Card title={t('settings.language')}>
        <ChoiceTiles
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
          value={language}
          onChange={(chosen) => dispatch(prefer({ language: chosen }))}
        />
      </Card>
      {isShopper && (
        <Card title={t('common.currency')}>
          <CurrencyTiles />
          <Text variant="small" color="textMuted">
            {t('settings.currencyNote')}
          </Text>
        </Card>
      )}
    </>
  );
}
