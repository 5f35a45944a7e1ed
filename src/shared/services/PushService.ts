import type { PushMessage } from '../api/schema.generated';

export type PushPermission = 'granted' | 'denied';

/** A push message with the text that the system shows for it. */
export interface SystemNotification {
  message: PushMessage;
  title: string;
  body: string;
}

/** Receives push messages, and shows them as system notifications. Each `on…` returns a function that unsubscribes. */
export interface PushService {
  requestPermission(): Promise<PushPermission>;
  getPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  getToken(): Promise<string>;
  /** Hands in a message from the server. There is no push vendor, so the app's own stream is the transport. */
  deliverMessage(message: PushMessage): void;
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Reports a tap on a notification, including the one that launched the app. */
  onOpen(listener: (message: PushMessage) => void): () => void;
  showNotification(notification: SystemNotification): Promise<void>;
  /** Removes the notifications whose message satisfies `shouldCancel`. */
  cancelNotifications(
    shouldCancel: (message: PushMessage) => boolean,
  ): Promise<void>;
}
