import { listDeviceTokens, saveDeviceToken } from '../api/deviceTokens';
import type { LoginRequest } from '../api/schema.generated';
import type { AppThunk } from './store';

export function restoreSession(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { client }) => client.sessions.restoreSession();
}

export function signIn(request: LoginRequest): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { client, services }) => {
    const deviceTokens = listDeviceTokens(services.preferences);
    const session = await client.sessions.signIn({ ...request, deviceTokens });
    saveDeviceToken(services.preferences, session);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { client }) => client.sessions.signOut();
}
