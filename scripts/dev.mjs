// Starts the API, Metro and the browser preview. Ctrl-C, or the exit of any of them, stops all.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const API_PORT = Number(process.env.API_PORT ?? 8080);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const API_URL = `http://127.0.0.1:${API_PORT}`;
const SERVER_BINARY = '.dev/bin/pickbay-dev';
const READINESS_POLL_INTERVAL_MS = 200;

const children = [];
let isStopping = false;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

async function isPortFree(port) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

async function checkPrerequisites() {
  if (!existsSync('node_modules/vite')) {
    exitWithError('Packages are missing: run "npm ci" first.');
  }
  if (spawnSync('go', ['version']).status !== 0) {
    exitWithError(
      'Go is missing: install Go 1.26 or later from https://go.dev/dl.',
    );
  }
  for (const [variable, port] of Object.entries({
    API_PORT,
    METRO_PORT,
    PREVIEW_PORT,
  })) {
    if (!(await isPortFree(port))) {
      exitWithError(
        `Port ${port} is in use: stop the process that uses it, or set ${variable}.`,
      );
    }
  }
}

function buildServer() {
  console.log('Building the server. The first build takes about a minute.');
  const commandArguments = [
    '-C',
    'server',
    'build',
    '-o',
    `../${SERVER_BINARY}`,
    './dev',
  ];
  if (spawnSync('go', commandArguments, { stdio: 'inherit' }).status !== 0) {
    exitWithError('The server did not build.');
  }
}

function stopChildren() {
  isStopping = true;
  children.forEach(child => child.kill('SIGTERM'));
}

async function waitUntilReady(url) {
  while (!isStopping) {
    const response = await fetch(url).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) {
      return;
    }
    await setTimeout(READINESS_POLL_INTERVAL_MS);
  }
}

/** Starts a process and waits until readinessUrl answers. Its start-up banner is dropped; errors never are. */
async function startProcess([command, ...commandArguments], readinessUrl) {
  if (isStopping) {
    return;
  }
  const child = spawn(command, commandArguments, {
    env: { ...process.env, API_URL },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  children.push(child);
  child.on('exit', () => {
    if (!isStopping) {
      process.exitCode = 1;
      stopChildren();
    }
  });
  child.stdout.resume();
  await waitUntilReady(readinessUrl);
  child.stdout.pipe(process.stdout);
}

function printSummary() {
  const { accounts } = JSON.parse(readFileSync('dev/accounts.json', 'utf8'));
  const loginLines = Object.entries(accounts).map(
    ([name, { email, password }]) =>
      `  ${name.padEnd(19)}${email.padEnd(27)}${password}`,
  );
  console.log(`
Pickbay is running. Ctrl-C stops it.

  Preview  http://localhost:${PREVIEW_PORT}/
  API      ${API_URL}
  Metro    http://localhost:${METRO_PORT} (for "npm run android" and "npm run ios")

${loginLines.join('\n')}
`);
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
await checkPrerequisites();
buildServer();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopChildren);
}

console.log(
  'Preparing the database. The first run also creates the demo data.',
);
await startProcess(
  [SERVER_BINARY, '-listen', `127.0.0.1:${API_PORT}`],
  `${API_URL}/readyz`,
);
await Promise.all([
  startProcess(
    [
      process.execPath,
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      '--port',
      METRO_PORT,
    ],
    `http://localhost:${METRO_PORT}/status`,
  ),
  startProcess(
    [
      process.execPath,
      'node_modules/vite/bin/vite.js',
      '--config',
      'dev/preview/vite.config.mts',
      '--port',
      PREVIEW_PORT,
    ],
    `http://localhost:${PREVIEW_PORT}/`,
  ),
]);
if (!isStopping) {
  printSummary();
}
