import type { PaymentTables } from '@jabita/backend/store/payments';
import type { RewardTables } from '@jabita/backend/store/rewards';
import type { Database, Immediate } from './database';

export function paymentTables({ payments, refunds }: Database): Immediate<PaymentTables> {
  return {
    payments: {
      ...payments.byId,
      byGatewayRef: (gatewayRef) => payments.find({ gatewayRef }),
      byIdempotencyKeys: (keys) => payments.where((row) => keys.includes(row.idempotencyKey ?? '')),
      ofOrders: (ids) => payments.where((row) => ids.includes(row.orderId)),
      of: (orderId) => payments.where({ orderId }),
    },
    refunds: {
      ...refunds.byId,
      of: (orderId) => refunds.where({ orderId }),
      list: (state, slice) => refunds.slice(state ? { state } : {}, slice),
    },
  };
}

export function rewardTables({
  points,
  referrals,
  profiles,
  orders,
}: Database): Immediate<RewardTables> {
  return {
    points: {
      record(entry) {
        const { pointsBalance = 0 } = profiles.get(entry.profileId) ?? {};
        points.insert(entry);
        profiles.update(entry.profileId, { pointsBalance: pointsBalance + entry.delta });
      },
      ledger: (profileId, slice) =>
        points.slice({ profileId }, slice).map((entry) => ({
          ...entry,
          orderNumber: orders.get(entry.orderId ?? '')?.number ?? null,
          friendName: profiles.get(entry.friendId ?? '')?.displayName ?? null,
        })),
    },
    referrals: {
      ...referrals.byId,
      ofInvitee: (inviteeId) => referrals.find({ inviteeId }),
      byInviter: (inviterId, slice) =>
        referrals.slice({ inviterId }, slice).map((referral) => ({
          ...referral,
          name: profiles.get(referral.inviteeId)?.displayName ?? '',
        })),
    },
  };
}
