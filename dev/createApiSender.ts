export type SendRequest = <Body>(
  method: string,
  path: string,
  body?: unknown,
) => Promise<Body>;

/** Returns a JSON client for the simulator and the browser tests. A refusal throws, with the response as `cause`. */
export function createApiSender(apiUrl: string, token: string): SendRequest {
  return async (method, path, body) => {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': crypto.randomUUID(),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${path} answered ${response.status}: ${text}`,
        {
          cause: response.headers.get('Content-Type')?.includes('json')
            ? JSON.parse(text)
            : undefined,
        },
      );
    }
    return text ? JSON.parse(text) : undefined;
  };
}
