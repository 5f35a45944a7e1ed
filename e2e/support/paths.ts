import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const DEV_SERVER_BINARY = path.join(PROJECT_ROOT, 'build/dev-server');
export const PREVIEW_DIRECTORY = path.join(PROJECT_ROOT, 'build/preview');
