import type { StaffProduct } from '@jabita/core/api/staff-catalog';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { staffCatalogApi, useStaffProductQuery } from '../../../store/staff-catalog-api';
import { useAppSelector } from '../../../store/store';
import type { Query } from '../../../types/query';

const selectList = staffCatalogApi.endpoints.staffProducts.select();

/** The list's copy at once, then the server's. */
export function useFreshProduct(productId?: string): Query<StaffProduct> {
  const query = useStaffProductQuery(productId ?? skipToken);
  const { data: list, fulfilledTimeStamp } = useAppSelector(selectList);
  if (query.currentData) return query;
  return { ...query, currentData: list?.find(({ id }) => id === productId), fulfilledTimeStamp };
}
