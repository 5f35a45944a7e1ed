import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useToast } from '../../design-system';
import type { PushKind, PushMessage } from '../../shared/api/schema.generated';
import { describePushMessage } from '../../shared/i18n/describePushMessage';
import { useOpenOrder } from '../useOpenOrder';
import { useServices } from '../useServices';

const MAX_NOTICE_COUNT = 20;

/** A notice stays until it is dismissed. A new order needs neither, because its own alert follows the order's state. */
const PRESENTATIONS: Record<PushKind, 'notice' | 'toast' | 'none'> = {
  new_order: 'none',
  order_auto_accepted: 'toast',
  order_assigned: 'toast',
  customer_cancelled: 'notice',
  item_unavailable: 'notice',
  store_auto_paused: 'notice',
  order_reassigned: 'notice',
  order_cancelled: 'notice',
};

/** Presents each push message, and opens the one whose notification is tapped. `notice` is the newest undismissed one. */
export function usePushMessages() {
  const { t } = useTranslation();
  const { alertPlayer, push } = useServices();
  const navigation = useNavigation();
  const openOrder = useOpenOrder();
  const showToast = useToast();
  const [notices, setNotices] = useState<PushMessage[]>([]);

  const dismissMessage = useCallback(
    ({ id }: PushMessage) => {
      setNotices(current => current.filter(notice => notice.id !== id));
      push.cancelNotifications(message => message.id === id);
    },
    [push],
  );

  const openMessage = useCallback(
    (message: PushMessage) => {
      dismissMessage(message);
      if (message.orderId) {
        openOrder(message.orderId);
      } else {
        navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
      }
    },
    [dismissMessage, navigation, openOrder],
  );

  useEffect(() => push.onOpen(openMessage), [push, openMessage]);

  useEffect(
    () =>
      push.onMessage(message => {
        const presentation = PRESENTATIONS[message.kind];
        // A newer server may send a kind that this version does not know.
        if (presentation === undefined) {
          return;
        }
        const text = describePushMessage(message);
        setNotices(current => {
          const otherNotices = current.filter(
            notice => notice.orderId !== message.orderId,
          );
          return presentation === 'notice'
            ? [message, ...otherNotices].slice(0, MAX_NOTICE_COUNT)
            : otherNotices;
        });
        if (AppState.currentState === 'background') {
          push.showNotification({ message, ...text });
          return;
        }
        if (presentation !== 'none') {
          alertPlayer.playOnce();
        }
        if (presentation === 'toast') {
          showToast(text.title, {
            action: {
              label: t('alerts.view'),
              onPress: () => openMessage(message),
            },
          });
        }
      }),
    [alertPlayer, openMessage, push, showToast, t],
  );

  // Nothing of this account stays in the notification drawer after it signs out.
  useEffect(
    () => () => {
      push.cancelNotifications(() => true);
    },
    [push],
  );

  return { notice: notices[0], openMessage, dismissMessage };
}
