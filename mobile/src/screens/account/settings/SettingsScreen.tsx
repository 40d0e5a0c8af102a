import type { ReactNode } from 'react';
import { LinkCard } from '../../../components/ui/LinkCard';
import { Page } from '../../../components/ui/Page';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useOpenLegalPage } from '../../../hooks/use-open-legal-page';
import { useWording } from '../../../i18n/wording';
import { selectProfile } from '../../../store/profile';
import { useAppSelector } from '../../../store/store';
import { DeleteAccount } from './DeleteAccount';
import { NotificationsCard } from './NotificationsCard';
import { PreferenceCards } from './PreferenceCards';
import { SignOut } from './SignOut';

export function SettingsScreen(): ReactNode {
  const { t } = useWording();
  const openLegalPage = useOpenLegalPage();
  const profile = useAppSelector(selectProfile);
  const isSender = profile?.role === 'sender';
  return (
    <Screen>
      <TopBar title={t('screens.Settings')} />
      <Page>
        <PreferenceCards isShopper={profile?.role !== 'staff'} />
        {isSender && <NotificationsCard profile={profile} />}
        <LinkCard
          icon="shield-checkmark-outline"
          title={t('common.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
        <LinkCard
          icon="document-text-outline"
          title={t('common.terms')}
          onPress={() => openLegalPage('terms')}
        />
        {profile && <SignOut />}
        {isSender && <DeleteAccount />}
      </Page>
    </Screen>
  );
}
