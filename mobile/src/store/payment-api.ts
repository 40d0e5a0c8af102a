import type { OrderDetail } from '@jabita/core/api/orders';
import type { HostedPayment, TransferInstructions } from '@jabita/core/api/payments';
import type { Request } from '../services/http';
import { api } from './api';

function howToPay(orderId: string): Request {
  return { method: 'POST', url: `/orders/${orderId}/pay` };
}

const paymentApi = api.injectEndpoints({
  endpoints: (build) => ({
    // For a transfer this request only reads; for any other method, each one is a new attempt.
    transferInstructions: build.query<TransferInstructions, string>({ query: howToPay }),
    openAttempt: build.mutation<HostedPayment, string>({
      query: howToPay,
      invalidatesTags: ['Orders'],
    }),
    cancelUnpaid: build.mutation<OrderDetail, string>({
      query: (orderId) => ({ method: 'POST', url: `/orders/${orderId}/cancel` }),
      invalidatesTags: ['Orders'],
    }),
  }),
});

export const { useTransferInstructionsQuery, useOpenAttemptMutation, useCancelUnpaidMutation } =
  paymentApi;
export const openAttempt = paymentApi.endpoints.openAttempt.initiate;
