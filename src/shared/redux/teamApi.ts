import type {
  MemberOrderPage,
  NewTeamMember,
  TeamMember,
  TeamMemberPage,
  TeamMemberUpdate,
} from '../api/schema.generated';
import { baseApi } from './baseApi';
import { refreshTags } from './refreshTags';
import type { AppDispatch } from './store';

/** Refreshes after a refusal too, because a refusal means that the list on screen may be stale. */
async function refreshTeam(
  _argument: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: AppDispatch; queryFulfilled: Promise<unknown> },
): Promise<void> {
  await Promise.allSettled([queryFulfilled]);
  dispatch(refreshTags(['Team', 'Dashboard']));
}

export const teamApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTeamMembers: build.query<TeamMemberPage, void>({
      query: () => ({ url: '/team' }),
      providesTags: ['Team'],
    }),
    listMemberOrders: build.query<MemberOrderPage, string>({
      query: memberId => ({ url: `/team/${memberId}/orders` }),
      providesTags: ['Team'],
    }),
    createMember: build.mutation<TeamMember, NewTeamMember>({
      query: data => ({ method: 'POST', url: '/team', data }),
      onQueryStarted: refreshTeam,
    }),
    updateMember: build.mutation<
      TeamMember,
      { memberId: string } & TeamMemberUpdate
    >({
      query: ({ memberId, ...data }) => ({
        method: 'PATCH',
        url: `/team/${memberId}`,
        data,
      }),
      onQueryStarted: refreshTeam,
    }),
    removeMember: build.mutation<null, string>({
      query: memberId => ({ method: 'DELETE', url: `/team/${memberId}` }),
      onQueryStarted: refreshTeam,
    }),
    resendInvite: build.mutation<null, string>({
      query: memberId => ({ method: 'POST', url: `/team/${memberId}/invite` }),
      onQueryStarted: refreshTeam,
    }),
  }),
});

export const {
  useListTeamMembersQuery,
  useListMemberOrdersQuery,
  useCreateMemberMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useResendInviteMutation,
} = teamApi;
