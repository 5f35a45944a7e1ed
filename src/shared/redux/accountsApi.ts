import type {
  PasswordChange,
  PasswordResetRequest,
} from '../api/schema.generated';
import { baseApi } from './baseApi';

export const accountsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestPasswordReset: build.mutation<null, PasswordResetRequest>({
      query: data => ({
        method: 'POST',
        url: '/auth/reset',
        data,
        isAnonymous: true,
      }),
    }),
    changePassword: build.mutation<null, PasswordChange>({
      query: data => ({ method: 'POST', url: '/auth/password', data }),
    }),
  }),
});

export const { useRequestPasswordResetMutation, useChangePasswordMutation } =
  accountsApi;
