import type { PushMessage } from '../../src/shared/api/schema.generated';
import { PushEvents } from '../../src/shared/services/PushEvents';
import type {
  PushPermission,
  PushService,
  SystemNotification,
} from '../../src/shared/services/PushService';

export interface ScriptedMessage {
  delayMs: number;
  message: PushMessage;
}

/** Keeps notifications in a list instead of showing them. `reportOpen` stands for a tap on one. */
export class FakePushService extends PushEvents implements PushService {
  permission: PushPermission = 'granted';
  permissionRequestCount = 0;
  notifications: SystemNotification[] = [];

  async requestPermission(): Promise<PushPermission> {
    this.permissionRequestCount += 1;
    return this.permission;
  }

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  /** Acts as a user who turns notifications on. */
  async openSettings(): Promise<void> {
    this.permission = 'granted';
  }

  async getToken(): Promise<string> {
    return 'push-token-of-a-fake-device';
  }

  async showNotification(notification: SystemNotification): Promise<void> {
    this.notifications.push(notification);
  }

  async cancelNotifications(
    shouldCancel: (message: PushMessage) => boolean,
  ): Promise<void> {
    this.notifications = this.notifications.filter(
      ({ message }) => !shouldCancel(message),
    );
  }

  /** Emits each message of `script`, `delayMs` after the previous one. */
  async playScript(script: ScriptedMessage[]): Promise<void> {
    for (const { delayMs, message } of script) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      this.deliverMessage(message);
    }
  }
}
