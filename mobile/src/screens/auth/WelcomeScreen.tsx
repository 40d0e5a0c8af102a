import { bareCode } from '@jabita/core/codes';
import { useEffect, type ReactNode } from 'react';
import { CurrencyTiles } from '../../components/account/CurrencyTiles';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Page } from '../../components/ui/Page';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useWording } from '../../i18n/wording';
import { chose } from '../../store/choices';
import { useAppDispatch } from '../../store/store';
import type { ScreenProps } from '../../types/routes';
import { ReferralField } from './ReferralField';
import { useReferralCode } from './use-referral-code';
import { useSignIn } from './use-sign-in';
import { WelcomeHero } from './WelcomeHero';
import { WelcomeLinks } from './WelcomeLinks';

export function WelcomeScreen({ route, navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const referral = useReferralCode();
  const signIn = useSignIn();
  const linkedCode = route.params?.ref;

  useEffect(() => {
    if (linkedCode) dispatch(chose({ referralCode: bareCode(linkedCode) }));
  }, [dispatch, linkedCode]);

  function browse(): void {
    dispatch(chose({ isBrowsing: true }));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <Screen>
      <Page hero={<WelcomeHero />}>
        <Card>
          <Text variant="heading" role="heading">
            {t('welcome.start')}
          </Text>
          <CurrencyTiles />
          <ReferralField referral={referral} />
          {signIn.problem !== undefined && <Notice tone="danger" text={signIn.problem} />}
          <Button
            label={t('welcome.signIn')}
            busy={signIn.isBusy}
            onPress={() => referral.confirm() && signIn.start()}
          />
          <Button kind="quiet" label={t('welcome.browse')} onPress={browse} />
        </Card>
        <WelcomeLinks />
      </Page>
    </Screen>
  );
}
