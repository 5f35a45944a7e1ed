import type { AxiosAdapter } from 'axios';
import type { StreamEvent } from '../api/schema.generated';

export interface EventStreamOptions {
  url: string;
  accessToken: string;
  onEvent(event: StreamEvent): void;
  /** `status` is the HTTP status, or 0 when the server was not reached. */
  onClose(status: number): void;
}

/** The transport to the API. */
export interface Network {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** Returns a function that closes the stream without calling `onClose`. */
  openEventStream(options: EventStreamOptions): () => void;
}
