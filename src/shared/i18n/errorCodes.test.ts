import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from './en';

const SERVER_SOURCE_DIRECTORY = path.join(
  __dirname,
  '../../../server/internal',
);

/** The ways in which the Go source names an error code. */
const CODE_PATTERNS = [
  /New\((?:apperror\.)?Kind\w+,\s*"(\w+)"/g,
  /(?:NewConflict|newFileError)\(\s*"(\w+)"/g,
  /(?:NewInvalidField|NewFieldError|addError)\((?:[^,(]|\([^)]*\))+,\s*"(\w+)"/g,
  /(?:Code:|\.Code, \w+\.Params =)\s*"(\w+)"/g,
];

const CLIENT_CODES = ['timeout', 'unreachable'];

const UNTRANSLATED_CODES = [
  // Sent only to the marketplace or to the password page.
  'cursor_expired',
  'items_not_available',
  'link_invalid',
  'not_available',
  'order_not_completed',
  'store_not_accepting_orders',
  // The app shows the field errors, shows signIn.wrongRole, and reloads the products, respectively.
  'invalid_input',
  'wrong_role',
  'revision_unknown',
  // The form of a driver has no email field.
  'driver_has_no_email',
  // The hours form sends each weekday once.
  'duplicate',
];

function readServerCodes(): string[] {
  const source = readdirSync(SERVER_SOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => file.endsWith('.go') && !file.endsWith('_test.go'))
    .map(file => readFileSync(path.join(SERVER_SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
  return CODE_PATTERNS.flatMap(pattern =>
    [...source.matchAll(pattern)].map(([, code]) => code),
  );
}

const serverCodes = readServerCodes();
const translatedCodes = Object.keys(en.errors);

test('every error code that the app can show has a text', () => {
  const handledCodes = [...translatedCodes, ...UNTRANSLATED_CODES];

  expect(
    [...serverCodes, ...CLIENT_CODES].filter(
      code => !handledCodes.includes(code),
    ),
  ).toEqual([]);
});

test('every error text belongs to a code that exists', () => {
  const existingCodes = [...serverCodes, ...CLIENT_CODES];

  expect(translatedCodes.filter(code => !existingCodes.includes(code))).toEqual(
    [],
  );
});
