import type { Account, ErrorBody, paths } from '../../../src/shared/api/schema.generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every operation of the contract, keyed like `GET /orders/{id}`. */
type Operations = {
  [Route in {
    [Path in keyof paths]: {
      [Verb in Method]: paths[Path][Verb] extends { responses: unknown }
        ? { name: `${Uppercase<Verb>} ${Path}`; operation: paths[Path][Verb] }
        : never;
    }[Method];
  }[keyof paths] as Route['name']]: Route['operation'];
};

export type RouteName = keyof Operations;

type Content<Message> = Message extends { content: infer Types } ? Types[keyof Types] : void;

type SuccessBody<Responses> = Content<Responses[Exclude<keyof Responses, 'default'>]>;

export interface FakeRequest<Name extends RouteName = RouteName> {
  body: Content<Operations[Name]['requestBody']>;
  path: Operations[Name]['parameters']['path'];
  query: Operations[Name]['parameters']['query'];
  idempotencyKey?: string;
  /** Returns the account of the bearer token, or refuses the request with 401. */
  getAccount(): Account;
}

type ResponseBody<Name extends RouteName> = SuccessBody<Operations[Name]['responses']>;

export type Handler<Name extends RouteName> = (request: FakeRequest<Name>) => ResponseBody<Name> | Promise<ResponseBody<Name>>;

export type Handlers = { [Name in RouteName]?: Handler<Name> };

/** A handler throws this to answer with an error. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: string,
    fieldErrors: ErrorBody['fieldErrors'] = [],
  ) {
    super(code);
    this.body = { code, message: code, fieldErrors };
  }
}

export function findById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new Refusal(404, 'not_found');
  }
  return row;
}

/** Returns the path parameters if `requestLine`, such as `GET /orders/7`, matches the route. */
export function matchRoute(name: RouteName, requestLine: string): Record<string, string> | undefined {
  const expectedSegments = name.split('/');
  const segments = requestLine.split('/');
  const parameters: Record<string, string> = {};
  const isMatch =
    segments.length === expectedSegments.length &&
    expectedSegments.every((expected, index) => {
      if (expected.startsWith('{')) {
        parameters[expected.slice(1, -1)] = segments[index];
        return true;
      }
      return expected === segments[index];
    });
  return isMatch ? parameters : undefined;
}
