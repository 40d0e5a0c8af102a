import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { LinkCard } from '../../components/ui/LinkCard';
import { Page } from '../../components/ui/Page';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useWording } from '../../i18n/wording';
import { selectProfile } from '../../store/profile';
import { useAppSelector } from '../../store/store';
import type { ScreenProps } from '../../types/routes';
import { AccountHero } from './AccountHero';
import { NameEditor } from './NameEditor';
import { SenderLinks } from './SenderLinks';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useWording();
  const profile = useAppSelector(selectProfile);
  const isStaff = profile?.role === 'staff';
  return (
    <Screen>
      <Page hero={<AccountHero profile={profile} />}>
        {profile ? (
          <NameEditor name={profile.displayName} />
        ) : (
          <Card>
            <Text color="textSoft">{t('welcome.neededMessage')}</Text>
            <Button label={t('welcome.signIn')} onPress={() => navigation.navigate('Welcome')} />
          </Card>
        )}
        {profile?.role === 'sender' && <SenderLinks points={profile.pointsBalance} />}
        {isStaff && (
          <LinkCard
            icon="location"
            title={t('screens.Provinces')}
            detail={t('account.provinces')}
            onPress={() => navigation.navigate('Provinces')}
          />
        )}
        <LinkCard
          icon="settings"
          title={t('screens.Settings')}
          detail={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
        {!isStaff && (
          <LinkCard
            icon="chatbubbles"
            tone="success"
            title={t('screens.Support')}
            detail={t('account.support')}
            onPress={() => navigation.navigate('Support')}
          />
        )}
      </Page>
    </Screen>
  );
}
