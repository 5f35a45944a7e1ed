import type { Account, AccountRole, LoginRequest, Session } from '../../../src/shared/api/schema.generated';
import testLogins from '../../accounts.json';
import { Refusal, type Handlers } from './routes';
import { NOW, STORE } from './sampleData';

interface User {
  password: string;
  account: Account;
}

/** Returns an unsigned JWT, because the app reads the role and lifetime from its access token. */
function createToken(role: AccountRole): string {
  const encodePart = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none' })}.${encodePart({ role, iat: 0, exp: 900 })}.`;
}

/** Each serves as both access token and refresh token. */
export const TOKENS = { retailer: createToken('retailer'), picker: createToken('picker') };

function createUser(
  { email, password }: { email: string; password: string },
  fields: Pick<Account, 'role' | 'status' | 'displayName'>,
): User {
  const { id: storeId, name: storeName, timezone, currency } = STORE;
  return {
    password,
    account: { id: `account-${fields.displayName}`, email, storeId, storeName, timezone, currency, pushToken: null, createdAt: NOW, ...fields },
  };
}

const { accounts } = testLogins;

export const USERS = {
  retailer: createUser(accounts.retailer, { role: 'retailer', status: 'active', displayName: 'Maria' }),
  picker: createUser(accounts.picker, { role: 'picker', status: 'active', displayName: 'Jonas' }),
  suspendedRetailer: createUser(accounts.suspendedRetailer, { role: 'retailer', status: 'suspended', displayName: 'Otto' }),
};

export function createSession(role: AccountRole): Session {
  return { accessToken: TOKENS[role], refreshToken: TOKENS[role], account: USERS[role].account };
}

export function createLogin(role: AccountRole): LoginRequest {
  return { email: USERS[role].account.email, password: USERS[role].password, role };
}

export function findSession(token: string): Session {
  const role = (['retailer', 'picker'] as const).find(candidate => TOKENS[candidate] === token);
  if (!role) {
    throw new Refusal(401, 'unauthenticated');
  }
  return createSession(role);
}

export const SESSION_HANDLERS: Handlers = {
  'POST /auth/login': ({ body }) => {
    const user = Object.values(USERS).find(({ account, password }) => account.email === body.email && password === body.password);
    if (!user) {
      throw new Refusal(401, 'invalid_credentials');
    }
    if (user.account.status !== 'active') {
      throw new Refusal(403, 'inactive');
    }
    if (user.account.role !== body.role) {
      throw new Refusal(403, 'wrong_role');
    }
    return createSession(body.role);
  },
  'POST /auth/refresh': ({ body }) => findSession(body.refreshToken),
  'POST /auth/logout': () => {},
  'POST /auth/reset': () => {},
  'POST /auth/password': () => {},
  'GET /me': ({ getAccount }) => getAccount(),
  'PATCH /me': ({ body, getAccount }) => ({ ...getAccount(), ...body }),
};
