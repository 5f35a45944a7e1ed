import type { LoginRequest } from '../api/schema.generated';
import type { AppThunk } from './store';

export function restoreSession(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { client }) => client.sessions.restoreSession();
}

export function signIn(request: LoginRequest): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { client }) => {
    await client.sessions.signIn(request);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { client }) => client.sessions.signOut();
}
