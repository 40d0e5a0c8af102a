import type { Tables } from '@jabita/backend/store/store';
import type { FailureSwitch } from '../failures';

/** A practice shop in this process. Beside any other server, the console is only a mailbox. */
export interface ShownShop {
  appUrl: string;
  apiUrl: string;
  switch: FailureSwitch;
  store: Tables;
}
