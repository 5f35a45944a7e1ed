import type { AccountCache } from '../services/AccountCache';
import {
  applyChanges,
  type ProductChanges,
  type ProductList,
} from './productList';

const SNAPSHOT_KEY = 'productSnapshot';
const JOURNAL_KEY = 'productJournal';
const MAX_JOURNAL_LENGTH = 500;

/** The changes from the snapshot's revision up to `revision`. */
interface Journal extends ProductChanges {
  snapshotRevision: number;
  revision: number;
}

/** Stores one account's list as a snapshot and a journal, so that an order does not rewrite megabytes. */
export class ProductListCache {
  constructor(
    private readonly cache: Pick<AccountCache, 'getValue' | 'setValue'>,
    private readonly accountId: string,
  ) {}

  loadList(): ProductList | undefined {
    const snapshot = this.cache.getValue<ProductList>(
      this.accountId,
      SNAPSHOT_KEY,
    );
    const journal = this.loadJournal();
    return snapshot && journal?.snapshotRevision === snapshot.revision
      ? {
          products: applyChanges(snapshot.products, journal),
          revision: journal.revision,
        }
      : snapshot;
  }

  /** `list` is the result of applying `changes` to the list at `sinceRevision`. */
  saveList(
    list: ProductList,
    changes: ProductChanges,
    sinceRevision: number | undefined,
  ): void {
    const { revision } = list;
    const journal = this.loadJournal();
    if (journal && journal.revision === sinceRevision) {
      const items = journal.items.concat(changes.items);
      const deletedIds = journal.deletedIds.concat(changes.deletedIds);
      if (items.length + deletedIds.length <= MAX_JOURNAL_LENGTH) {
        this.saveJournal({ ...journal, items, deletedIds, revision });
        return;
      }
    }
    this.cache.setValue(this.accountId, SNAPSHOT_KEY, list);
    this.saveJournal({
      items: [],
      deletedIds: [],
      snapshotRevision: revision,
      revision,
    });
  }

  private loadJournal(): Journal | undefined {
    return this.cache.getValue(this.accountId, JOURNAL_KEY);
  }

  private saveJournal(journal: Journal): void {
    this.cache.setValue(this.accountId, JOURNAL_KEY, journal);
  }
}
