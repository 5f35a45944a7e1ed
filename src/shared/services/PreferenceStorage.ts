/** Keeps small, non-secret values of the device, whoever is signed in. */
export interface PreferenceStorage {
  getValue(key: string): string | null;
  setValue(key: string, value: string): void;
}
