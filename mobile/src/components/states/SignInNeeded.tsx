import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useWording } from '../../i18n/wording';
import { Signpost } from './Signpost';

export function SignInNeeded(): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  return (
    <Signpost
      icon="person-circle-outline"
      title={t('welcome.neededTitle')}
      message={t('welcome.neededMessage')}
      action={{ label: t('welcome.signIn'), onPress: () => navigation.navigate('Welcome') }}
    />
  );
}
