import type { PushMessage } from '../api/schema.generated';
import { i18n } from '.';

export function describePushMessage({ kind, orderNumber = '' }: PushMessage): {
  title: string;
  body: string;
} {
  return {
    title: i18n.t(`alerts.messages.${kind}.title`, { number: orderNumber }),
    body: i18n.t(`alerts.messages.${kind}.body`),
  };
}
