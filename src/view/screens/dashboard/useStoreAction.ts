import { useState } from 'react';
import { useRunAction } from '../../../hooks/useRunAction';
import type { StoreUpdate } from '../../../shared/api/schema.generated';
import { useUpdateStoreMutation } from '../../../shared/redux/storeApi';

/** Runs one store update at a time. `runningKey` identifies the control that shows the spinner. */
export function useStoreAction(onSuccess?: () => void) {
  const runAction = useRunAction();
  const [updateStore] = useUpdateStoreMutation();
  const [runningKey, setRunningKey] = useState<string>();

  async function runUpdate(
    key: string,
    update: StoreUpdate,
    successMessage: string,
  ): Promise<void> {
    if (runningKey) {
      return;
    }
    setRunningKey(key);
    const isSaved = await runAction(
      () => updateStore(update).unwrap(),
      successMessage,
    );
    setRunningKey(undefined);
    if (isSaved) {
      onSuccess?.();
    }
  }

  return { runningKey, runUpdate };
}
