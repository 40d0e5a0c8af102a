import { after, HOUR } from './time';

export const SPEEDS = ['standard', 'express'] as const;
export type Speed = (typeof SPEEDS)[number];

export const DELIVERY: Record<Speed, { feeCents: number; hours: number }> = {
  standard: { feeCents: 500, hours: 72 },
  express: { feeCents: 1200, hours: 24 },
};

export function deliveryDeadline(speed: Speed, paidAt: Date): Date {
  return after(paidAt, DELIVERY[speed].hours * HOUR);
}
