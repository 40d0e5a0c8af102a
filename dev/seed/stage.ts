import type { Parts } from '@jabita/backend/parts';
import type { ProductRow } from '@jabita/backend/store/catalog';
import type { StandInGateway } from '../gateway/gateway';
import type { MovableClock } from './movable-clock';

export type SeedParts = Parts & { clock: MovableClock };

/** What acting out an order takes. */
export interface Stage {
  parts: SeedParts;
  gateway: StandInGateway;
  staffId: string;
  deliveryPicture: Buffer;
  product(sku: string): ProductRow;
}
