/** JSON of whatever shape: a test says what it expects. */
export type Json = ReturnType<typeof JSON.parse>;

/** Calls a server over HTTP, as an outside program would. */
export class Client {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** Any answer, refusals included. */
  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const text = await response.text();
    const parsed: Json = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(text)
      : text;
    return { status: response.status, headers: response.headers, body: parsed };
  }

  get = (path: string) => this.succeed('GET', path);
  post = (path: string, body?: unknown) => this.succeed('POST', path, body);
  put = (path: string, body?: unknown) => this.succeed('PUT', path, body);
  patch = (path: string, body?: unknown) => this.succeed('PATCH', path, body);
  delete = (path: string, body?: unknown) => this.succeed('DELETE', path, body);

  /** The status, code, message and fields of a request that has to be refused. */
  async refused(method: string, path: string, body?: unknown): Promise<Json> {
    const answer = await this.request(method, path, body);
    if (answer.status < 400 || answer.status === 500)
      throw new Error(`${method} ${path} gave ${answer.status}, not a refusal`);
    return { status: answer.status, ...answer.body };
  }

  private async succeed(method: string, path: string, body?: unknown): Promise<Json> {
    const answer = await this.request(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} gave ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }
}

export class User extends Client {
  constructor(
    baseUrl: string,
    token: string,
    readonly id: string,
    readonly email: string,
  ) {
    super(baseUrl, token);
  }
}
