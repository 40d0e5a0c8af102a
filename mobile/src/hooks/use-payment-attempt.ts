import type { HostedPayment } from '@jabita/core/api/payments';
import { handoverBegan, handoverEnded } from '../store/handover';
import { openAttempt, useOpenAttemptMutation } from '../store/payment-api';
import { useAppDispatch, useAppSelector } from '../store/store';
import type { Query } from '../types/query';
import { useShell } from './use-shell';
import { useShowHostedPage } from './use-show-hosted-page';

interface PaymentAttempt {
  isOpening: boolean;
  page?: HostedPayment;
  error: Query['error'];
}

/** Only a tap opens an attempt, and never an address: Back and reload must not start another. */
export function useStartPayment(): (orderId: string) => Promise<void> {
  const { account } = useShell();
  const dispatch = useAppDispatch();
  const showHostedPage = useShowHostedPage();
  return async (orderId) => {
    dispatch(handoverBegan(orderId));
    const { data: page } = await dispatch(openAttempt(orderId, { fixedCacheKey: orderId }));
    // A browser is about to leave the app, and would drop a write that is under way.
    await account.saved();
    if (page) await showHostedPage(orderId, page);
    dispatch(handoverEnded());
  };
}

/** The order's last attempt since the app started, whichever screen opened it. */
export function useLastAttempt(orderId: string): PaymentAttempt {
  const isOpening = useAppSelector((state) => state.handover === orderId);
  const [, { data, error }] = useOpenAttemptMutation({ fixedCacheKey: orderId });
  return { isOpening, page: data, error };
}
