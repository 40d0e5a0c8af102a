import type { ProvinceChanges } from '@jabita/core/api/staff-catalog';
import type { ProvinceId } from '@jabita/core/provinces';
import { found } from '../http/api-error';
import type { Parts } from '../parts';
import type { ProvinceRow } from '../store/catalog';
import { editCatalog } from './edit-catalog';

export function changeProvince(
  { store }: Parts,
  id: ProvinceId,
  changes: ProvinceChanges,
): Promise<ProvinceRow> {
  return editCatalog(store, async (tx) => {
    const province = { ...found(await tx.provinces.get(id)), ...changes };
    province.notice ||= null;
    await tx.provinces.update(id, province);
    return province;
  });
}
