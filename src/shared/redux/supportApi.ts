import type {
  NewSupportTicket,
  SupportTicket,
  SupportTicketPage,
} from '../api/schema.generated';
import { baseApi, CURSOR_PAGING } from './baseApi';

export const supportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTickets: build.infiniteQuery<SupportTicketPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/support',
        params: { cursor: pageParam },
      }),
      providesTags: ['Ticket'],
    }),
    createTicket: build.mutation<SupportTicket, NewSupportTicket>({
      query: data => ({ url: '/support', method: 'POST', data }),
      invalidatesTags: ['Ticket'],
    }),
  }),
});

export const { useListTicketsInfiniteQuery, useCreateTicketMutation } =
  supportApi;
