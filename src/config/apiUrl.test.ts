import { execFileSync } from 'node:child_process';

/** Runs Babel in a child process, because Jest would inline the variable into babel.config.js itself. */
function compileForRelease(apiUrl: string | undefined): string {
  return execFileSync(
    process.execPath,
    [
      '--print',
      "require('@babel/core').transformFileSync('src/config/apiUrl.ts').code",
    ],
    {
      env: { ...process.env, BABEL_ENV: 'production', PICKBAY_API_URL: apiUrl },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

test('a release build inlines an https address', () => {
  expect(compileForRelease('https://api.pickbay.example')).toContain(
    'https://api.pickbay.example',
  );
});

test.each([undefined, 'http://api.pickbay.example'])(
  'a release build fails with the address %p',
  apiUrl => {
    expect(() => compileForRelease(apiUrl)).toThrow(
      `must be an https:// address in a release build, but is "${apiUrl ?? ''}"`,
    );
  },
);
