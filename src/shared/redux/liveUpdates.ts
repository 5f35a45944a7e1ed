import { AppState } from 'react-native';
import { toApiError } from '../api/ApiError';
import { PushInbox } from '../api/PushInbox';
import type { StreamEvent } from '../api/schema.generated';
import { StreamConnection } from '../api/StreamConnection';
import { watchNetwork } from '../api/watchNetwork';
import { TAG_TYPES, type Tag } from './baseApi';
import {
  clockOffsetMeasured,
  reachabilityChanged,
  selectIsOffline,
  streamStateChanged,
} from './connectionSlice';
import { ordersApi } from './ordersApi';
import { refreshTags } from './refreshTags';
import type { AppThunk } from './store';

function getStaleTags({ type }: StreamEvent): readonly Tag[] {
  switch (type) {
    case 'order_placed':
    case 'order_changed':
      return ['OrderList', 'Order', 'Dashboard', 'Team'];
    case 'store_changed':
      return ['Store', 'Dashboard'];
    case 'products_changed':
      return ['Product', 'Dashboard'];
    case 'team_changed':
      return ['Team', 'Dashboard'];
    case 'wallet_changed':
      return ['Wallet', 'Dashboard'];
    default:
      return [];
  }
}

/** Without this, one failed request after an `order_placed` event would hide that order until the next event. */
function retryFailedOrderLists(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const listQueries = ordersApi.util.selectCachedArgsForQuery(
      state,
      'listOrders',
    );
    if (
      listQueries.some(
        query => ordersApi.endpoints.listOrders.select(query)(state).isError,
      )
    ) {
      dispatch(refreshTags(['OrderList', 'Dashboard']));
    }
  };
}

/** Keeps the cache current and passes push messages on. Returns a function that stops it. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, getState, { client, services }) => {
    const inbox = new PushInbox(
      client,
      message => services.push.deliverMessage(message),
      measureClockOffset,
    );
    const connection = new StreamConnection(services.network, client.sessions, {
      onOpen() {
        dispatch(streamStateChanged('open'));
        dispatch(reachabilityChanged(true));
        refetchAll();
      },
      onEvent: handleEvent,
      onDown() {
        dispatch(streamStateChanged('down'));
        mayHaveLostEvents = true;
      },
      onPoll: pollServer,
    });
    let mayHaveLostEvents = false;
    let isBacklogDue = false;
    let isStopped = false;

    function refetchAll(): void {
      dispatch(refreshTags(TAG_TYPES));
      fetchBacklog();
    }

    function fetchBacklog(): void {
      isBacklogDue = false;
      inbox.fetchBacklog().catch(() => {
        isBacklogDue = true;
      });
    }

    function measureClockOffset(serverTime: string): void {
      dispatch(clockOffsetMeasured(Date.parse(serverTime) - Date.now()));
    }

    function handlePing(serverTime: string): void {
      measureClockOffset(serverTime);
      if (selectIsOffline(getState())) {
        dispatch(reachabilityChanged(true));
        refetchAll();
      }
      if (isBacklogDue) {
        fetchBacklog();
      }
      dispatch(retryFailedOrderLists());
    }

    function handleEvent(event: StreamEvent): void {
      if (event.serverTime) {
        handlePing(event.serverTime);
      } else if (event.push) {
        inbox.receiveMessage(event.push);
      } else if (event.type === 'resync') {
        refetchAll();
      } else {
        dispatch(refreshTags(getStaleTags(event)));
      }
    }

    /** One small request tells whether the store's revision has changed; the lists are refetched only if so. */
    async function pollServer(): Promise<void> {
      const wasOffline = selectIsOffline(getState());
      try {
        const hasChanged = await inbox.fetchBacklog();
        if (isStopped) {
          return;
        }
        dispatch(
          hasChanged || wasOffline || mayHaveLostEvents
            ? refreshTags(TAG_TYPES)
            : retryFailedOrderLists(),
        );
        mayHaveLostEvents = false;
        if (wasOffline) {
          connection.connect();
        }
      } catch (error) {
        // A network that drops packets produces timeouts, not connection errors.
        if (
          toApiError(error).code === 'timeout' &&
          !isStopped &&
          getState().connection.streamState !== 'open'
        ) {
          dispatch(reachabilityChanged(false));
        }
      }
    }

    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          dispatch(refreshTags(TAG_TYPES));
          connection.connect();
        }
      },
    );
    const stopWatchingNetwork = watchNetwork(isConnected => {
      if (isConnected) {
        connection.connect();
      } else {
        dispatch(reachabilityChanged(false));
        connection.reportFailure();
      }
    });
    connection.connect();

    return () => {
      isStopped = true;
      appStateSubscription.remove();
      stopWatchingNetwork();
      connection.close();
      inbox.close();
      dispatch(streamStateChanged('connecting'));
    };
  };
}
