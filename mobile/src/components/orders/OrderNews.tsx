import { useOrdersInfiniteQuery } from '../../store/orders-api';
import { useStatusBanners } from './use-status-banners';
import { useStatusNotifications } from './use-status-notifications';

/** Keeps a sender's orders current on every screen, and tells of each change to them. */
export function OrderNews(): null {
  useOrdersInfiniteQuery();
  useStatusBanners();
  useStatusNotifications();
  return null;
}
