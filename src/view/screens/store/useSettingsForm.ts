import { useState } from 'react';
import { toApiError } from '../../../shared/api/ApiError';
import {
  translateError,
  translateFieldError,
} from '../../../shared/i18n/translateError';
import { useUpdateStoreMutation } from '../../../shared/redux/storeApi';
import {
  omitUnchanged,
  toStoreUpdate,
  type Settings,
  type SettingsChanges,
} from './settingsForm';

/** Messages by row, such as `pausedUntil` or `hours.1`. `root` is a failure that concerns no row. */
export type RowErrors = Record<string, string | undefined>;

const ROW_PATTERN = /^(pausedUntil|busyUntil|(hours|specialDates)\.\d+)/;
const ROW_PREFIXES: Record<string, string> = {
  pause: 'pausedUntil',
  busy: 'busyUntil',
  hours: 'hours',
  specialDates: 'specialDates',
};

function getRowErrors(error: unknown): RowErrors {
  const errors: RowErrors = {};
  for (const fieldError of toApiError(error).fieldErrors) {
    const row = ROW_PATTERN.exec(fieldError.field)?.[0] ?? 'root';
    errors[row] ??= translateFieldError(fieldError);
  }
  return Object.keys(errors).length > 0
    ? errors
    : { root: translateError(error) };
}

/**
 * Holds only what the user changed, on top of the saved settings. Everything else keeps
 * following the server, so a save never undoes what another device changed meanwhile.
 */
export function useSettingsForm(saved: Settings | undefined) {
  const [updateStore, { isLoading: isSaving }] = useUpdateStoreMutation();
  const [edits, setEdits] = useState<SettingsChanges>({});
  const [errors, setErrors] = useState<RowErrors>({});
  const changes = saved ? omitUnchanged(edits, saved) : {};

  function changeSettings(newChanges: SettingsChanges): void {
    const prefixes = Object.keys(newChanges).map(key => ROW_PREFIXES[key]);
    setEdits(
      saved ? omitUnchanged({ ...changes, ...newChanges }, saved) : changes,
    );
    setErrors(
      Object.fromEntries(
        Object.entries(errors).filter(
          ([row]) => !prefixes.includes(row.split('.')[0]),
        ),
      ),
    );
  }

  function discardChanges(): void {
    setEdits({});
    setErrors({});
  }

  /** Resolves to the first row with an error, or to undefined once the changes are saved. */
  async function saveChanges(): Promise<string | undefined> {
    const { error } = await updateStore(toStoreUpdate(changes));
    if (!error) {
      discardChanges();
      return undefined;
    }
    const rowErrors = getRowErrors(error);
    setErrors(rowErrors);
    return Object.keys(rowErrors)[0];
  }

  return {
    changes,
    errors,
    hasChanges: Object.keys(changes).length > 0,
    isSaving,
    changeSettings,
    discardChanges,
    saveChanges,
  };
}
