/** Quantities by SKU. What a province does not stock is left out of its orders. */
export const BASKETS = {
  staples: { 'arroz-blanco-5lb': 2, 'frijoles-negros-2lb': 2, 'muslo-contramuslo-pollo-10lb': 1 },
  month: {
    'combo-basico': 1,
    'lomo-cerdo-4lb': 1,
    'carton-huevos-30u': 2,
    'leche-entera-polvo-1kg': 1,
    'cafe-molido-250g': 2,
  },
  breakfast: { 'combo-desayuno': 1, 'queso-gouda-1kg': 1, 'barra-guayaba-500g': 2 },
  feast: { 'pierna-cerdo-12lb': 1, 'yuca-5lb': 2, 'mojo-criollo-600ml': 1, 'malta-6x330ml': 2 },
  blackout: { 'combo-apagon': 1, 'velas-blancas-8u': 3, 'atun-aceite-170g': 4 },
  washing: { 'combo-aseo': 1, 'detergente-polvo-1kg': 2, 'jabon-lavar-250g': 4 },
} satisfies Record<string, Record<string, number>>;

export const FAVORITES = [
  'combo-basico',
  'cafe-molido-250g',
  'leche-entera-polvo-1kg',
  'aceite-girasol-1l',
  'muslo-contramuslo-pollo-10lb',
];
