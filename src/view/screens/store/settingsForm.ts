import type {
  OpeningHours,
  SpecialDate,
  Store,
  StoreHours,
  StoreUpdate,
} from '../../../shared/api/schema.generated';

/** Each key is saved as a whole, or not at all. `until` is a date-time in store time, and null means switched off. */
export interface Settings {
  pause: { until?: string } | null;
  busy: { extraMinutes: number; until?: string } | null;
  closedToday: boolean;
  preparationMinutes: number;
  /** Monday first, as shown, so that the index in a field error is a row's. */
  hours: OpeningHours[];
  specialDates: SpecialDate[];
}

export type SettingsChanges = Partial<Settings>;

export function getSavedSettings(
  store: Store,
  { hours: [sunday, ...otherDays], specialDates }: StoreHours,
): Settings {
  const { pausedUntil, busyUntil } = store.localTimes;
  return {
    pause: store.paused ? { until: pausedUntil } : null,
    busy: store.busyMode
      ? { extraMinutes: store.busyExtraMinutes, until: busyUntil }
      : null,
    closedToday: store.closedToday,
    preparationMinutes: store.preparationMinutes,
    hours: [...otherDays, sunday],
    specialDates,
  };
}

function areValuesEqual(first: unknown, second: unknown): boolean {
  const sortKeys = (_key: string, value: unknown) =>
    value instanceof Object && !Array.isArray(value)
      ? Object.entries(value)
          .filter(([, entry]) => entry !== undefined)
          .sort(([a], [b]) => a.localeCompare(b))
      : value;
  return JSON.stringify(first, sortKeys) === JSON.stringify(second, sortKeys);
}

export function omitUnchanged(
  changes: SettingsChanges,
  saved: Settings,
): SettingsChanges {
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([key, value]) => !areValuesEqual(value, saved[key as keyof Settings]),
    ),
  );
}

export function toStoreUpdate({
  pause,
  busy,
  ...otherChanges
}: SettingsChanges): StoreUpdate {
  return {
    ...otherChanges,
    ...(pause !== undefined && {
      paused: pause !== null,
      pausedUntilLocal: pause?.until,
    }),
    ...(busy !== undefined && {
      busyMode: busy !== null,
      busyExtraMinutes: busy?.extraMinutes,
      busyUntilLocal: busy?.until,
    }),
  };
}
