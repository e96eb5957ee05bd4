// Calls the API over HTTP, as any client would. Paths are under /api.

export const PASSWORD = 'correct horse battery';

export type Answer = { status: number; headers: Headers; body: any };
export type Client = ReturnType<typeof callerFor>;
export type TestUser = Awaited<ReturnType<ReturnType<typeof clientFor>['signUp']>>;

export function callerFor(url: string, token: () => string | undefined = () => undefined) {
  /** Answers with the status, whatever it is. A JSON body is parsed; any other is a Buffer. */
  async function send(method: string, path: string, body?: unknown, headers = {}): Promise<Answer> {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token() && { authorization: `Bearer ${token()}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** Answers with the body, and throws unless the call succeeded. */
  const succeeding = (method: string) => async (path: string, body?: unknown) => {
    const answer = await send(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  const get = succeeding('GET');

  /** Every item of a paged list. */
  async function all(path: string) {
    const items = [];
    for (let page = await get(path); ;) {
      items.push(...page.items);
      if (!page.nextCursor) return items;
      page = await get(`${path}${path.includes('?') ? '&' : '?'}cursor=${page.nextCursor}`);
    }
  }

  return {
    send,
    all,
    get,
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

let signUps = 0;

export function clientFor(url: string) {
  const anonymous = callerFor(url);

  /** A new account. Its handle is `name` with a number, so that tests can share a server. */
  async function signUp(name = 'Someone') {
    const handle = `${name.toLowerCase().replace(/\W/g, '').slice(0, 12)}_${String(++signUps).padStart(2, '0')}`;
    const credentials = { email: `${handle}@example.com`, password: PASSWORD };
    const session = await anonymous.post('/auth/signup', {
      ...credentials,
      handle,
      displayName: name,
    });
    const user = {
      id: session.user.id as string,
      handle,
      displayName: name,
      ...credentials,
      accessToken: session.accessToken as string,
      refreshToken: session.refreshToken as string,
      ...callerFor(url, (): string => user.accessToken),
      /** Signs in again, for a fresh token. */
      async renew() {
        const { accessToken, refreshToken } = await anonymous.post('/auth/signin', credentials);
        Object.assign(user, { accessToken, refreshToken });
      },
    };
    return user;
  }

  return { anonymous, signUp };
}
