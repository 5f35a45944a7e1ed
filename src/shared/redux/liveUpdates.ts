import { toApiError } from '../api/ApiError';
import type { StreamEvent } from '../api/schema.generated';
import { TAG_TYPES, type Tag } from './baseApi';
import { clockOffsetMeasured, streamStateChanged } from './connectionSlice';
import { refreshTags } from './refreshTags';
import type { AppThunk } from './store';

const RECONNECT_DELAY_MS = 2000;

function getStaleTags({ type, orderId = '' }: StreamEvent): readonly Tag[] {
  switch (type) {
    case 'order_placed':
    case 'order_changed':
      return ['OrderList', { type: 'Order', id: orderId }, 'Dashboard', 'Team'];
    case 'store_changed':
      return ['Store', 'Dashboard'];
    case 'products_changed':
      return ['Product', 'Dashboard'];
    case 'team_changed':
      return ['Team', 'Dashboard'];
    case 'wallet_changed':
      return ['Wallet', 'Dashboard'];
    case 'resync':
      return TAG_TYPES;
    default:
      return [];
  }
}

/** Keeps the cache current from the event stream, and returns a function that stops it. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, getState, { client, services: { network } }) => {
    let isStopped = false;
    let closeStream: (() => void) | undefined;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function handleEvent(event: StreamEvent): void {
      if (event.serverTime) {
        dispatch(
          clockOffsetMeasured(Date.parse(event.serverTime) - Date.now()),
        );
      }
      if (getState().connection.isStreamOpen) {
        dispatch(refreshTags(getStaleTags(event)));
      } else {
        dispatch(streamStateChanged(true));
        dispatch(refreshTags(TAG_TYPES));
      }
    }

    function scheduleReconnect(rejectedToken?: string): void {
      dispatch(streamStateChanged(false));
      if (!isStopped) {
        reconnectTimer = setTimeout(
          () => connectStream(rejectedToken),
          RECONNECT_DELAY_MS,
        );
      }
    }

    async function connectStream(rejectedToken?: string): Promise<void> {
      try {
        const { sessions } = client;
        const accessToken = await (rejectedToken
          ? sessions.replaceAccessToken(rejectedToken)
          : sessions.getAccessToken());
        if (!isStopped) {
          closeStream = network.openEventStream({
            url: `${network.apiUrl}/orders/stream`,
            accessToken,
            onEvent: handleEvent,
            onClose: status =>
              scheduleReconnect(status === 401 ? accessToken : undefined),
          });
        }
      } catch (error) {
        if (toApiError(error).status !== 401) {
          scheduleReconnect(rejectedToken);
        }
      }
    }

    connectStream();
    return () => {
      isStopped = true;
      clearTimeout(reconnectTimer);
      closeStream?.();
      dispatch(streamStateChanged(false));
    };
  };
}
