import type { Product, Province } from '@jabita/core/api/catalog';
import type { Recipient } from '@jabita/core/api/recipients';
import { limitIn } from '@jabita/core/cart';
import { CAPITAL, PROVINCE_NAMES, type ProvinceId } from '@jabita/core/provinces';
import { createSelector } from '@reduxjs/toolkit';
import { selectCatalog } from './catalog-api';
import { recipientsApi } from './recipients-api';
import type { State } from './store';

const selectRecipientsEntry = recipientsApi.endpoints.recipients.select();

export function selectRecipients(state: State): Recipient[] | undefined {
  return selectRecipientsEntry(state).data;
}

export const selectProductsById = createSelector(
  [(state: State) => selectCatalog(state)?.products],
  (products) => products && new Map(products.map((product) => [product.id, product])),
);

/** The province being shopped for. */
export function selectProvinceId(state: State): ProvinceId {
  const usual = selectRecipients(state)?.find((recipient) => recipient.isDefault);
  return state.choices.provinceId ?? usual?.provinceId ?? CAPITAL;
}

export function selectProvince(state: State): Province | undefined {
  const provinceId = selectProvinceId(state);
  return selectCatalog(state)?.provinces.find((province) => province.id === provinceId);
}

export function selectProvinceName(state: State): string {
  return PROVINCE_NAMES[selectProvinceId(state)];
}

/** How many units one order can take to the province being shopped; 0 where it is not on sale. */
export function selectLimit(state: State, product: Product): number {
  return limitIn(selectProvinceId(state), product);
}
