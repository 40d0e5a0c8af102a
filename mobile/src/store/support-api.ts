import type { SupportRequest } from '@jabita/core/api/support';
import { api } from './api';

export const { useWriteToSupportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    writeToSupport: build.mutation<unknown, SupportRequest>({
      query: (data) => ({ method: 'POST', url: '/support', data }),
    }),
  }),
});
