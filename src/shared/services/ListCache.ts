/** Keeps server data on the device for offline reading. AccountCache decides whose data it is. */
export interface ListCache {
  getValue(key: string): string | null;
  setValue(key: string, value: string): void;
  clearValues(): void;
}
