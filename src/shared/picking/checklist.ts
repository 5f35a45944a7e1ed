import type { OrderItem } from '../api/schema.generated';
import { listPickTargets } from './orderItems';

export interface ChecklistEntry {
  item: OrderItem;
  aisle: string;
  category: string;
  isFirstInSection: boolean;
  isLastInSection: boolean;
}

type Section = Pick<ChecklistEntry, 'aisle' | 'category'>;

const collator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

function compareSections(first: Section, second: Section): number {
  return (
    Number(first.aisle === '') - Number(second.aisle === '') ||
    collator.compare(first.aisle, second.aisle) ||
    collator.compare(first.category, second.category)
  );
}

/** Sorts lines by aisle and then category, with no aisle last. A fully substituted line is in its substitute's section. */
export function buildChecklist(items: OrderItem[]): ChecklistEntry[] {
  const entries = items
    .map(item => {
      const [{ aisle = '', category }] = listPickTargets(item);
      return { item, aisle, category };
    })
    .sort(compareSections);
  return entries.map((entry, index) => ({
    ...entry,
    isFirstInSection:
      index === 0 || compareSections(entries[index - 1], entry) !== 0,
    isLastInSection:
      index === entries.length - 1 ||
      compareSections(entry, entries[index + 1]) !== 0,
  }));
}
