import type { Province } from '@jabita/core/api/catalog';
import { CAPITAL, type ProvinceId } from '@jabita/core/provinces';
import { createSelector } from '@reduxjs/toolkit';
import { selectCatalog } from './catalog-api';
import { recipientsApi } from './recipients-api';
import type { State } from './store';

const selectRecipientsEntry = recipientsApi.endpoints.recipients.select();

export const selectProductsById = createSelector(
  [(state: State) => selectCatalog(state)?.products],
  (products) => products && new Map(products.map((product) => [product.id, product])),
);

/** The province being shopped for. */
export function selectProvinceId(state: State): ProvinceId {
  const usual = selectRecipientsEntry(state).data?.find((recipient) => recipient.isDefault);
  return state.choices.provinceId ?? usual?.provinceId ?? CAPITAL;
}

export function selectProvince(state: State): Province | undefined {
  const provinceId = selectProvinceId(state);
  return selectCatalog(state)?.provinces.find((province) => province.id === provinceId);
}
