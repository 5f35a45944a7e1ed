import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { AccountRole } from '../../src/shared/api/schema.generated';
import type { DeviceServices } from '../../src/shared/services/DeviceServices';
import { createFakeServices } from '../stand-ins/createFakeServices';
import { createMemoryBackend } from '../stand-ins/KeyValueStorage';
import type { FakeApiServer } from '../stand-ins/server/FakeApiServer';
import { createSession } from '../stand-ins/server/users';

/** Renders the whole app against `server`, signed in if `role` is given, and waits for its first screen. */
export async function renderApp(
  server: FakeApiServer,
  role?: AccountRole,
): Promise<DeviceServices> {
  const services = createFakeServices(server, createMemoryBackend());
  if (role) {
    await services.tokenStorage.saveSession(createSession(role));
  }
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}
