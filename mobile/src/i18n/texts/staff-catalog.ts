import { bilingual } from '../bilingual';

export const staffCatalog = bilingual({}, {});
