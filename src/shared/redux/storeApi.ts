import type { Store, StoreHours, StoreUpdate } from '../api/schema.generated';
import { baseApi } from './baseApi';
import { dashboardApi } from './dashboardApi';
import { refreshTags } from './refreshTags';

export const storeApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getHours: build.query<StoreHours, void>({
      query: () => ({ url: '/hours' }),
      providesTags: ['Store'],
    }),
    updateStore: build.mutation<Store, StoreUpdate>({
      query: data => ({ url: '/store', method: 'PATCH', data }),
      async onQueryStarted(_update, { dispatch, queryFulfilled }) {
        // The caller reports a failure.
        const result = await queryFulfilled.catch(() => undefined);
        if (result) {
          dispatch(
            dashboardApi.util.updateQueryData(
              'getDashboard',
              undefined,
              dashboard => ({ ...dashboard, store: result.data }),
            ),
          );
          dispatch(refreshTags(['Store', 'Dashboard']));
        }
      },
    }),
  }),
});

export const { useGetHoursQuery, useUpdateStoreMutation } = storeApi;
