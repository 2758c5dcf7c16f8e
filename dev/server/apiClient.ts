import { authApi } from '@talaan/core/accounts/api';
import { requestOf, type Endpoint, type ReplyOf, type Sent } from '@talaan/core/api/endpoint';
import { fileOf } from '@talaan/core/api/files';

async function bodyOf(response: Response) {
  const disposition = response.headers.get('content-disposition');
  if (disposition) return fileOf(disposition, await response.arrayBuffer());
  const text = await response.text();
  return text && JSON.parse(text);
}

/** Calls a running server, for tests and the benchmark. */
export function apiClient(origin: string, token?: string) {
  async function send<E extends Endpoint>(
    endpoint: E,
    sent = {} as Sent<E>,
    headers: Record<string, string> = {},
  ) {
    const { method, url, body } = requestOf(endpoint, sent);
    const isForm = body instanceof FormData;
    const response = await fetch(origin + url, {
      method,
      body: isForm ? body : body && JSON.stringify(body),
      headers: {
        ...(body && !isForm && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, body: await bodyOf(response) };
  }

  return {
    token,
    /** Gives the status and body, whatever they are. */
    send,
    /** Gives the reply, and throws on a refusal. */
    async call<E extends Endpoint>(endpoint: E, sent?: Sent<E>): Promise<ReplyOf<E>> {
      const { status, body } = await send(endpoint, sent);
      if (status !== 200)
        throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
      return body;
    },
  };
}

export async function signedInClient(origin: string, credentials: Sent<typeof authApi.signIn>) {
  const { token, user } = await apiClient(origin).call(authApi.signIn, credentials);
  return { ...apiClient(origin, token), user, credentials };
}
