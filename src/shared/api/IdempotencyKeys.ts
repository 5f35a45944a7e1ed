import { nanoid } from '@reduxjs/toolkit';

// Later than this, the same request is a new intention and no longer a retry.
const RETRY_WINDOW_MS = 5 * 60_000;

interface Attempt {
  key: string;
  body: string;
  startTimeMs: number;
}

/** Gives the retry of a write whose outcome is unknown the Idempotency-Key of its first attempt. */
export class IdempotencyKeys {
  private readonly attemptsByRoute = new Map<string, Attempt>();

  acquireKey(route: string, data: unknown): string {
    const body = JSON.stringify(data);
    const previous = this.attemptsByRoute.get(route);
    if (
      previous &&
      previous.body === body &&
      Date.now() - previous.startTimeMs < RETRY_WINDOW_MS
    ) {
      return previous.key;
    }
    const key = nanoid();
    this.attemptsByRoute.set(route, { key, body, startTimeMs: Date.now() });
    return key;
  }

  releaseKey(route: string): void {
    this.attemptsByRoute.delete(route);
  }
}
