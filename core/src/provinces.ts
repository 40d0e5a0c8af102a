/** From west to east, as Cubans list them. */
export const PROVINCE_NAMES = {
  'pinar-del-rio': 'Pinar del Río',
  artemisa: 'Artemisa',
  'la-habana': 'La Habana',
  mayabeque: 'Mayabeque',
  matanzas: 'Matanzas',
  cienfuegos: 'Cienfuegos',
  'villa-clara': 'Villa Clara',
  'sancti-spiritus': 'Sancti Spíritus',
  'ciego-de-avila': 'Ciego de Ávila',
  camaguey: 'Camagüey',
  'las-tunas': 'Las Tunas',
  granma: 'Granma',
  holguin: 'Holguín',
  'santiago-de-cuba': 'Santiago de Cuba',
  guantanamo: 'Guantánamo',
  'isla-de-la-juventud': 'Isla de la Juventud',
} as const;

export type ProvinceId = keyof typeof PROVINCE_NAMES;

export const PROVINCE_IDS = Object.keys(PROVINCE_NAMES) as [ProvinceId, ...ProvinceId[]];
export const CAPITAL: ProvinceId = 'la-habana';

/** "Bayamo, Granma" */
export function localityOf(address: { municipality: string; provinceId: ProvinceId }): string {
  return `${address.municipality}, ${PROVINCE_NAMES[address.provinceId]}`;
}
