declare const process: { env: { PICKBAY_API_URL?: string } };

/** The API's address, which Babel inlines from PICKBAY_API_URL at build time. */
export function getApiUrl(): string {
  const apiUrl =
    process.env.PICKBAY_API_URL ?? (__DEV__ ? 'http://localhost:8080' : '');
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(
      `PICKBAY_API_URL must be an https:// address in a release build, but is "${apiUrl}"`,
    );
  }
  return apiUrl.replace(/\/$/, '');
}
