import { bilingual } from '../bilingual';

export const checkout = bilingual({}, {});
