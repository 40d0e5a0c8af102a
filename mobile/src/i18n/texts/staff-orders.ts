import { bilingual } from '../bilingual';

export const staffOrders = bilingual({}, {});
