import {
  LINE_KEY_PREFIX,
  type PaymentRow,
  type PaymentTables,
} from '@jabita/backend/store/payments';
import type { RewardTables } from '@jabita/backend/store/rewards';
import type { Database, Immediate } from './database';
import { aboutAnyOf } from './orders';

function shareKey(a: PaymentRow, b: PaymentRow): boolean {
  const key = a.idempotencyKey;
  if (key === null || key !== b.idempotencyKey) return false;
  return a.orderId === b.orderId || key.startsWith(LINE_KEY_PREFIX);
}

export function paymentTables({ payments, refunds }: Database): Immediate<PaymentTables> {
  return {
    payments: {
      ...payments.byId,
      tryInsert: (row) => payments.insertUnless((other) => shareKey(row, other), row),
      byGatewayRef: (gatewayRef) => payments.find({ gatewayRef }),
      byLineKeys: (keys) => payments.where((row) => keys.includes(row.idempotencyKey ?? '')),
      ofOrders: (ids) => payments.where(aboutAnyOf(ids)),
      of: (orderId) => payments.where({ orderId }),
      forgetRawOf(ids) {
        for (const { id } of payments.where(aboutAnyOf(ids))) payments.update(id, { raw: null });
      },
    },
    refunds: {
      ...refunds.byId,
      of: (orderId) => refunds.where({ orderId }),
      ofOrders: (ids) => refunds.where(aboutAnyOf(ids)),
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
