import municipalitiesByProvince from './municipalities-by-province.json';
import type { ProvinceId } from './provinces';
import { fold } from './text';

export const MUNICIPALITIES: Record<ProvinceId, readonly string[]> = municipalitiesByProvince;

/** The list's own spelling of a municipality, when the province has it. */
export function findMunicipality(provinceId: ProvinceId, name: string): string | undefined {
  return MUNICIPALITIES[provinceId].find((municipality) => fold(municipality) === fold(name));
}
