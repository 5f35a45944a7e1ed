import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { DEV_SERVER_BINARY, PREVIEW_DIRECTORY, PROJECT_ROOT } from './paths';

export interface Stack {
  apiUrl: string;
  previewUrl: string;
  stop(): Promise<void>;
}

/** Starts the real server on a throwaway database, and the built preview in front of it. */
export async function startStack(): Promise<Stack> {
  const server = spawn(
    DEV_SERVER_BINARY,
    ['-throwaway', '-listen', '127.0.0.1:0'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, REDIS_NAMESPACE: `e2e-${randomUUID()}` },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(server, 'exit');
  const [firstLine] = await Promise.race([
    once(createInterface(server.stdout), 'line'),
    exit,
  ]);
  const apiUrl = String(firstLine).match(/http:\S+/)?.[0];
  if (!apiUrl) {
    throw new Error('The server exited before it listened');
  }

  const { preview } = await import('vite');
  const { createApiProxy } = await import('../../dev/preview/apiProxy.mts');
  const previewServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: PREVIEW_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(apiUrl) },
  });
  return {
    apiUrl,
    previewUrl: `http://127.0.0.1:${(previewServer.httpServer.address() as AddressInfo).port}`,
    async stop() {
      await previewServer.close();
      server.kill();
      await exit;
    },
  };
}
