import type { Error as ErrorBody } from '@baton/contracts';
import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { getLanguage } from '../i18n/i18n';
import { ApiError } from './errors';
import type { Transport } from './transport';

export const TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  transport: Transport;
  serverUrl: string;
  token?: string;
  orgId?: string;
  signal?: AbortSignal;
  /** Called for every request that ends, with null for a success. */
  onResult?: (error: ApiError | null) => void;
}

/** Every request of the returned client rejects with an ApiError. */
export function createApiClient({
  transport,
  serverUrl,
  token,
  orgId,
  signal,
  onResult,
}: ApiClientOptions): ApiClient {
  const client = axios.create({
    adapter: transport.sendRequest,
    baseURL: serverUrl,
    headers: { Authorization: token && `Bearer ${token}`, 'X-Organization-Id': orgId },
    signal,
    timeout: TIMEOUT_MS,
  });
  client.interceptors.request.use(config => {
    // The server writes this user's e-mails in the same language.
    config.headers.set('Accept-Language', getLanguage());
    return config;
  });
  client.interceptors.response.use(
    response => {
      onResult?.(null);
      return response;
    },
    ({ response, code }: AxiosError<ErrorBody | null>) => {
      const error = new ApiError(response?.status ?? null, response?.data ?? {});
      if (code !== 'ERR_CANCELED') {
        onResult?.(error);
      }
      throw error;
    }
  );
  return client;
}

export async function getJson<Body>(api: ApiClient, path: string, params?: object): Promise<Body> {
  return (await api.get<Body>(path, { params })).data;
}

export async function postJson<Body>(api: ApiClient, path: string, data?: object): Promise<Body> {
  return (await api.post<Body>(path, data ?? {})).data;
}

export async function patchJson<Body>(api: ApiClient, path: string, data: object): Promise<Body> {
  return (await api.patch<Body>(path, data)).data;
}
