import { bilingual } from '../bilingual';

export const cart = bilingual({}, {});
