import type { DeviceServices } from '../../src/shared/services/DeviceServices';
import type { FakeAlertPlayer } from './FakeAlertPlayer';
import type { FakePowerService } from './FakePowerService';
import type { FakePushService } from './FakePushService';

export interface AlertServices {
  alertPlayer: FakeAlertPlayer;
  power: FakePowerService;
  push: FakePushService;
}

/** Returns the alert stand-ins of `createFakeServices`, with the fields that tests read and set. */
export function getAlertServices({
  alertPlayer,
  power,
  push,
}: DeviceServices): AlertServices {
  return { alertPlayer, power, push } as AlertServices;
}
