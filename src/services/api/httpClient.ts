import { create as createAxios, type AxiosError } from 'axios';

import type { Adapters } from '@/adapters';
import { useSessionStore } from '@/store/session';

import { handleApiFailure } from './failures';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

export const getAuthHeaders = () => ({
  Authorization: `Bearer ${useSessionStore.getState().token}`,
});

export const configureHttpClient = (adapters: Adapters) => {
  const axios = createAxios();
  axios.interceptors.response.use(undefined, (error: AxiosError) => {
    // A late reply to an earlier user's request must not sign out the current one.
    const authorization = error.config?.headers.Authorization;
    if (!authorization || authorization === getAuthHeaders().Authorization) {
      handleApiFailure(adapters, error);
    }
    throw error;
  });
  client.setConfig({
    axios,
    baseURL: adapters.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => useSessionStore.getState().token ?? undefined,
  });
};
