import type { Province } from '@jabita/core/api/catalog';
import type { ProvinceChanges } from '@jabita/core/api/staff-catalog';
import { api } from './api';

const staffProvincesApi = api.injectEndpoints({
  endpoints: (build) => ({
    provinces: build.query<Province[], void>({ query: () => ({ url: '/provinces' }) }),
    changeProvince: build.mutation<Province, ProvinceChanges & Pick<Province, 'id'>>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/staff/provinces/${id}`, data }),
      // Waiting for a refetch would show the switch's old position for a moment.
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const answer = await queryFulfilled.catch(() => undefined);
        if (!answer) return;
        dispatch(
          staffProvincesApi.util.updateQueryData('provinces', undefined, (provinces) =>
            provinces.map((province) => (province.id === id ? answer.data : province)),
          ),
        );
      },
    }),
  }),
});

export const { useProvincesQuery, useChangeProvinceMutation } = staffProvincesApi;
