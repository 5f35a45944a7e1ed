import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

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

  useFocusEffect(
    useCallback(() => {
      if (isSelecting) {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            stopSelecting();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [isSelecting, stopSelecting]),
  );

  return { selectedIds, setSelectedIds, toggleId, stopSelecting };
}
