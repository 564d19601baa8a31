import { AxiosError, create as createAxios, type InternalAxiosRequestConfig } from 'axios';

import { client } from '@/services/api/generated/client.gen';
import type { ErrorCode } from '@/services/api/generated/types.gen';

/** A response body, or a function of the request's body that returns or throws one. */
type Reply = unknown | ((body: unknown) => unknown);

/** Keys are like `GET /classes/:classId`, relative to /orgs/{orgId} for an organisation's routes. */
export type FakeRoutes = Record<string, Reply>;

export const createRefusal = (
  status: number,
  code: ErrorCode,
  field: string | null = null,
  params: Record<string, string> = {}
) =>
  new AxiosError(code, undefined, undefined, undefined, {
    status,
    data: { code, detail: code, field, params },
  });

/**
 * Answers the generated client from fixtures, and returns the list of calls. The client validates
 * each reply against the API's schema. A route without a fixture fails like a lost connection.
 */
export const installFakeApi = (routes: FakeRoutes) => {
  const calls: { route: string; body: unknown }[] = [];

  const answerRequest = async (config: InternalAxiosRequestConfig) => {
    const path = new URL(config.url).pathname.replace(/^\/orgs\/[\w-]{36}/, '');
    const request = `${config.method.toUpperCase()} ${path}`;
    const route = Object.keys(routes).find(key =>
      new RegExp(`^${key.replace(/:\w+/g, '[^/]+')}$`).test(request)
    );
    if (!route) throw new AxiosError(`no fixture for ${request}`);
    const body = config.data && JSON.parse(config.data);
    calls.push({ route, body });
    const data = typeof routes[route] === 'function' ? await routes[route](body) : routes[route];
    return { status: 200, statusText: 'OK', headers: {}, config, data };
  };

  client.setConfig({ baseURL: 'http://localhost', axios: createAxios({ adapter: answerRequest }) });
  return calls;
};
