import type { ApiClient } from './ApiClient';
import type { PushBacklog, PushMessage } from './schema.generated';

/** More than the 50 messages that a backlog can repeat. */
const MAX_SEEN_ID_COUNT = 200;

/** Passes each push message on once, whether it arrives on the stream or in the server's backlog. */
export class PushInbox {
  private readonly seenIds = new Set<string>();
  private revision?: number;
  private isClosed = false;

  constructor(
    private readonly client: Pick<ApiClient, 'sendRequest'>,
    private readonly onMessage: (message: PushMessage) => void,
    private readonly onServerTime: (serverTime: string) => void,
  ) {}

  receiveMessage(message: PushMessage): void {
    if (this.isClosed || this.seenIds.has(message.id)) {
      return;
    }
    this.seenIds.add(message.id);
    if (this.seenIds.size > MAX_SEEN_ID_COUNT) {
      const [oldestId] = this.seenIds;
      this.seenIds.delete(oldestId!);
    }
    this.onMessage(message);
  }

  /** Receives the messages since the previous call, and resolves to whether the store has changed since then. */
  async fetchBacklog(): Promise<boolean> {
    const afterRevision = this.revision;
    const { items, revision, serverTime } =
      await this.client.sendRequest<PushBacklog>({
        url: '/me/push-messages',
        params: { afterRevision },
      });
    if (serverTime) {
      this.onServerTime(serverTime);
    }
    this.revision = Math.max(revision, this.revision ?? 0);
    items.forEach(message => this.receiveMessage(message));
    return revision !== afterRevision;
  }

  /** Drops any response that is still on its way, because it belongs to an account that has signed out. */
  close(): void {
    this.isClosed = true;
  }
}
