declare const process: { env: { PICKBAY_API_URL?: string } };

const DEVELOPMENT_API_URL = 'http://localhost:8080';

/** The API's address. babel.config.js inlines PICKBAY_API_URL, and refuses a release build unless it is https. */
export function getApiUrl(): string {
  return (process.env.PICKBAY_API_URL || DEVELOPMENT_API_URL).replace(
    /\/$/,
    '',
  );
}
