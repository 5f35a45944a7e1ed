import type { Automation, AutomationUpdate } from '../api/schema.generated';
import { baseApi } from './baseApi';
import { refreshTags } from './refreshTags';
import type { AppDispatch } from './store';

export const automationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAutomation: build.query<Automation, void>({
      query: () => ({ url: '/store/automation' }),
      // Order events refresh the Dashboard tag, and a missed order changes missedTodayCount.
      providesTags: ['Store', 'Dashboard'],
    }),
    updateAutomation: build.mutation<Automation, AutomationUpdate>({
      query: data => ({ method: 'PATCH', url: '/store/automation', data }),
      async onQueryStarted(
        update,
        {
          dispatch,
          queryFulfilled,
        }: { dispatch: AppDispatch; queryFulfilled: Promise<unknown> },
      ): Promise<void> {
        const patch = dispatch(
          automationApi.util.updateQueryData(
            'getAutomation',
            undefined,
            automation => ({ ...automation, ...update }),
          ),
        );
        await queryFulfilled.catch(patch.undo);
        dispatch(refreshTags(['Store']));
      },
    }),
  }),
});

export const { useGetAutomationQuery, useUpdateAutomationMutation } =
  automationApi;
