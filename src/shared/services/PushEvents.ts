import type { PushMessage } from '../api/schema.generated';

type Listener = (message: PushMessage) => void;

/** The listeners of a PushService. */
export class PushEvents {
  private readonly messageListeners = new Set<Listener>();
  private readonly openListeners = new Set<Listener>();
  private unhandledOpen: PushMessage | null = null;

  deliverMessage(message: PushMessage): void {
    this.messageListeners.forEach(listener => listener(message));
  }

  onMessage(listener: Listener): () => void {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  onOpen(listener: Listener): () => void {
    this.openListeners.add(listener);
    if (this.unhandledOpen) {
      this.reportOpen(this.unhandledOpen);
    }
    return () => this.openListeners.delete(listener);
  }

  /** On a cold start the tap precedes the first listener, so it is kept until one subscribes. */
  reportOpen(message: PushMessage): void {
    this.unhandledOpen = this.openListeners.size === 0 ? message : null;
    this.openListeners.forEach(listener => listener(message));
  }
}
