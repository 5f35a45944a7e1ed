import type { Network } from '../services/Network';
import { toApiError } from './ApiError';
import type { StreamEvent } from './schema.generated';
import type { SessionManager } from './SessionManager';

/** The server pings every 5 s, so this allows one lost ping. */
const HEARTBEAT_TIMEOUT_MS = 12_000;
const POLL_INTERVAL_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** XMLHttpRequest keeps the whole response in memory, so the request is replaced after this many events. */
const MAX_EVENTS_PER_REQUEST = 500;

export interface StreamListeners {
  /** A new request has delivered its first event. Events before it may have been lost. */
  onOpen(): void;
  onEvent(event: StreamEvent): void;
  onDown(): void;
  /** Called when the stream goes down, and every 5 s until it is open again. */
  onPoll(): void;
}

type TokenSource = Pick<
  SessionManager,
  'getAccessToken' | 'replaceAccessToken'
>;

/** Keeps GET /orders/stream open, with a heartbeat timeout, backoff and a polling fallback. */
export class StreamConnection {
  /** Identifies the current attempt, so that a token that arrives for an abandoned one opens nothing. */
  private attemptId = 0;
  private failureCount = 0;
  private rejectedToken?: string;
  private closeRequest?: () => void;
  private heartbeatTimer?: ReturnType<typeof setTimeout>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private pollTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly network: Pick<Network, 'apiUrl' | 'openEventStream'>,
    private readonly tokens: TokenSource,
    private readonly listeners: StreamListeners,
  ) {}

  /** Opens a request at once, in place of the current request or the wait for the next. */
  async connect(): Promise<void> {
    this.abortAttempt();
    const { attemptId, rejectedToken } = this;
    this.restartHeartbeatTimer();
    try {
      const accessToken = await (rejectedToken
        ? this.tokens.replaceAccessToken(rejectedToken)
        : this.tokens.getAccessToken());
      if (attemptId === this.attemptId) {
        this.openRequest(accessToken);
      }
    } catch (error) {
      if (attemptId !== this.attemptId) {
        return;
      }
      if (toApiError(error).status === 401) {
        this.close();
      } else {
        this.reportFailure();
      }
    }
  }

  /** Abandons the current request, and polls until another one opens. */
  reportFailure(): void {
    this.abortAttempt();
    const maxDelayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads the reconnections of all devices after a server restart.
    this.reconnectTimer = setTimeout(
      () => this.connect(),
      maxDelayMs * (0.5 + Math.random() / 2),
    );
    if (this.pollTimer === undefined) {
      this.pollTimer = setInterval(
        () => this.listeners.onPoll(),
        POLL_INTERVAL_MS,
      );
      this.listeners.onDown();
      this.listeners.onPoll();
    }
  }

  close(): void {
    this.abortAttempt();
    this.stopPolling();
  }

  private openRequest(accessToken: string): void {
    const { attemptId } = this;
    let eventCount = 0;
    this.rejectedToken = undefined;
    this.closeRequest = this.network.openEventStream({
      url: `${this.network.apiUrl}/orders/stream`,
      accessToken,
      onEvent: event => {
        // A chunk can hold more events after the one that ended this attempt.
        if (attemptId === this.attemptId) {
          eventCount += 1;
          this.handleEvent(event, eventCount);
        }
      },
      onClose: status => {
        this.rejectedToken = status === 401 ? accessToken : undefined;
        this.reportFailure();
      },
    });
  }

  private handleEvent(event: StreamEvent, eventCount: number): void {
    this.restartHeartbeatTimer();
    if (eventCount === 1) {
      this.stopPolling();
      this.listeners.onOpen();
    } else {
      // Only a second event resets the backoff, because a failing proxy may close every request after its first.
      this.failureCount = 0;
    }
    this.listeners.onEvent(event);
    if (eventCount === MAX_EVENTS_PER_REQUEST) {
      this.connect();
    }
  }

  private restartHeartbeatTimer(): void {
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(
      () => this.reportFailure(),
      HEARTBEAT_TIMEOUT_MS,
    );
  }

  private stopPolling(): void {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
  }

  private abortAttempt(): void {
    this.attemptId += 1;
    clearTimeout(this.heartbeatTimer);
    clearTimeout(this.reconnectTimer);
    this.closeRequest?.();
    this.closeRequest = undefined;
  }
}
