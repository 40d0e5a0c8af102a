import { bilingual } from '../bilingual';

export const shop = bilingual({}, {});
