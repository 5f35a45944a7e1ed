import { execFileSync } from 'node:child_process';
import { DEV_SERVER_BINARY, PROJECT_ROOT } from './paths';

export default function buildStack(): void {
  const options = { cwd: PROJECT_ROOT, stdio: 'inherit' } as const;
  execFileSync(
    'go',
    ['-C', 'server', 'build', '-o', DEV_SERVER_BINARY, './dev'],
    options,
  );
  execFileSync(
    'npx',
    [
      'vite',
      'build',
      '--config',
      'e2e/support/vite.config.mts',
      '--logLevel',
      'error',
    ],
    options,
  );
}
