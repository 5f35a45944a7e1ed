import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../api/schema.generated';

interface SessionState {
  isRestored: boolean;
  account: Account | null;
}

const initialState: SessionState = { isRestored: false, account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged: (_state, { payload }: PayloadAction<Account | null>) => ({
      isRestored: true,
      account: payload,
    }),
  },
  selectors: {
    selectAccount: state => state.account,
    selectIsSessionRestored: state => state.isRestored,
  },
});

export const { accountChanged } = sessionSlice.actions;
export const { selectAccount, selectIsSessionRestored } =
  sessionSlice.selectors;
