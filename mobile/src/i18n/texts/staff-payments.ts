import { bilingual } from '../bilingual';

export const staffPayments = bilingual({}, {});
