import type { GrantRow, ProfileRow, SessionRow, SignInRow } from '@jabita/backend/store/accounts';
import type { CategoryRow, ImageRow, ProductRow, ProvinceRow } from '@jabita/backend/store/catalog';
import type { EventRow, OrderRow, PhotoRow } from '@jabita/backend/store/orders';
import type { PaymentRow, RefundRow } from '@jabita/backend/store/payments';
import type { PointsEntryRow, ReferralRow } from '@jabita/backend/store/rewards';
import type {
  CartItemRow,
  FavoriteRow,
  RecipientRow,
  SupportRequestRow,
} from '@jabita/backend/store/shopping';
import { CAPITAL, PROVINCE_IDS, PROVINCE_NAMES } from '@jabita/core/provinces';
import { Journal } from './journal';
import { Table } from './table';

/** The store's tables, with methods that answer at once instead of with a promise. */
export type Immediate<Tables> = {
  [Name in keyof Tables]: {
    [Method in keyof Tables[Name]]: Tables[Name][Method] extends (
      ...args: infer Args
    ) => Promise<infer Result>
      ? (...args: Args) => Result
      : never;
  };
};

type Keyed<Row = unknown> = Row & { id: string };

export class Database {
  readonly journal = new Journal();

  readonly profiles = new Table<ProfileRow>(this.journal);
  readonly signIns = new Table<SignInRow>(this.journal);
  readonly grants = new Table<GrantRow>(this.journal);
  readonly sessions = new Table<SessionRow>(this.journal);
  readonly knownMailboxes = new Table<Keyed>(this.journal);
  readonly staffInvitations = new Table<Keyed>(this.journal);
  readonly provinces = new Table<ProvinceRow>(this.journal);
  readonly categories = new Table<CategoryRow>(this.journal);
  readonly products = new Table<ProductRow>(this.journal);
  readonly images = new Table<ImageRow>(this.journal);
  readonly cart = new Table<Keyed<CartItemRow>>(this.journal);
  readonly favorites = new Table<Keyed<FavoriteRow>>(this.journal);
  readonly recipients = new Table<RecipientRow>(this.journal);
  readonly supportRequests = new Table<SupportRequestRow>(this.journal);
  readonly orders = new Table<OrderRow>(this.journal);
  readonly events = new Table<EventRow>(this.journal);
  readonly photos = new Table<PhotoRow>(this.journal);
  readonly payments = new Table<PaymentRow>(this.journal);
  readonly refunds = new Table<RefundRow>(this.journal);
  readonly points = new Table<PointsEntryRow>(this.journal);
  readonly referrals = new Table<ReferralRow>(this.journal);

  constructor() {
    for (const id of PROVINCE_IDS) {
      const name = PROVINCE_NAMES[id];
      this.provinces.insert({
        id,
        name,
        active: true,
        expressAvailable: id === CAPITAL,
        notice: null,
      });
    }
    this.journal.commit();
  }
}
