export { version as APP_VERSION } from '../../package.json';

export const REQUEST_TIMEOUT_MS = 15_000;
export const DEEP_LINK_PREFIX = 'pickbay://';
/** The Dashboard lists this many of the newest pending orders. */
export const DASHBOARD_ORDER_COUNT = 5;
