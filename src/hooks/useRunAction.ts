import { useCallback } from 'react';
import { useToast } from '../design-system';
import { isOutcomeUnknown, toApiError } from '../shared/api/ApiError';
import { i18n } from '../shared/i18n';
import { translateError } from '../shared/i18n/translateError';

type RunAction = (
  action: () => Promise<unknown>,
  successMessage?: string,
) => Promise<boolean>;

/** Returns a function that runs a write, reports the outcome in a toast, and resolves to whether it succeeded. */
export function useRunAction(): RunAction {
  const showToast = useToast();
  return useCallback(
    async function runAction(action, successMessage): Promise<boolean> {
      try {
        await action();
        if (successMessage) {
          showToast(successMessage);
        }
        return true;
      } catch (error) {
        const retry = {
          label: i18n.t('common.retry'),
          onPress: () => runAction(action, successMessage),
        };
        showToast(translateError(error), {
          tone: 'error',
          action: isOutcomeUnknown(toApiError(error)) ? retry : undefined,
        });
        return false;
      }
    },
    [showToast],
  );
}
