import type { TeamMemberPage } from '../api/schema.generated';
import { baseApi } from './baseApi';

export const teamApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTeamMembers: build.query<TeamMemberPage, void>({
      query: () => ({ url: '/team' }),
      providesTags: ['Team'],
    }),
  }),
});

export const { useListTeamMembersQuery } = teamApi;
