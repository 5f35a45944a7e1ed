import { useCallback, useState } from 'react';
import { useBackPress } from '../../../hooks/useBackPress';

export type Selection = ReturnType<typeof useSelection>;

/** Holds the selected IDs, which are null outside selection mode. Android's Back button leaves that mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const isSelecting = selectedIds !== null;
  const stopSelecting = useCallback(() => setSelectedIds(null), []);
  const toggleId = useCallback(
    (id: string) =>
      setSelectedIds(currentIds => {
        const nextIds = new Set(currentIds);
        return nextIds.delete(id) ? nextIds : nextIds.add(id);
      }),
    [],
  );

  useBackPress(stopSelecting, isSelecting);

  return { selectedIds, setSelectedIds, toggleId, stopSelecting };
}
