import { AUTH_CLIENT_ID } from '@jabita/core/links';
import { useAuthRequest } from 'expo-auth-session';
import { useState } from 'react';
import { Platform } from 'react-native';
import { SIGN_IN_REDIRECT } from '../../config/addresses';
import { useShell } from '../../hooks/use-shell';
import type { TextKey } from '../../i18n/translate';
import { useWording } from '../../i18n/wording';
import { useOpenSessionMutation } from '../../store/account-api';
import { asFailure } from '../../store/api';
import { selectIsOnline } from '../../store/connection';
import { selectCurrency } from '../../store/profile';
import { useAppSelector } from '../../store/store';

interface SignIn {
  start(): void;
  isBusy: boolean;
  problem?: string;
}

/** Opens the server's sign-in page, and trades the code that it gives back for a session. */
export function useSignIn(): SignIn {
  const { apiUrl, session } = useShell();
  const { t, language } = useWording();
  const isOnline = useAppSelector(selectIsOnline);
  const currency = useAppSelector(selectCurrency);
  const referralCode = useAppSelector((state) => state.choices.referralCode);
  const [openSession, { isLoading, isSuccess }] = useOpenSessionMutation();
  const [problem, setProblem] = useState<TextKey>();

  const [request, , prompt] = useAuthRequest(
    {
      clientId: AUTH_CLIENT_ID,
      redirectUri: SIGN_IN_REDIRECT,
      extraParams: { ui_locales: language },
    },
    { authorizationEndpoint: `${apiUrl}/auth/authorize` },
  );

  async function signIn(): Promise<TextKey | undefined> {
    if (!isOnline) return 'errors.offline';
    // The page keeps no cookie, and without this iOS asks for leave to share them.
    const result = await prompt({ preferEphemeralSession: true }).catch(() => null);
    if (!result) return Platform.OS === 'web' ? 'welcome.windowBlocked' : 'welcome.noBrowser';
    if (result.type === 'error') return 'errors.invalid_grant';
    if (result.type !== 'success') return undefined;

    const { data, error } = await openSession({
      code: result.params.code ?? '',
      codeVerifier: request?.codeVerifier ?? '',
      redirectUri: SIGN_IN_REDIRECT,
      currency,
      language,
      referralCode,
    });
    if (data) await session.signIn(data);
    return error && `errors.${asFailure(error).code}`;
  }

  return {
    start: () => void signIn().then(setProblem),
    isBusy: !request || isLoading || isSuccess,
    problem: problem && t(problem),
  };
}
