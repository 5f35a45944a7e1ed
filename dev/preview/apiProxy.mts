import type { ProxyOptions } from 'vite';

/** Serves the API at /api on the preview's own origin, so that requests need no CORS, as on a phone. */
export function createApiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    '/api': { target: apiUrl, rewrite: path => path.replace(/^\/api/, '') },
  };
}
