import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

export interface RequestOptions {
  httpClient: AxiosInstance;
  signal: AbortSignal;
  token?: string;
}

/** The Orval mutator: every generated operation calls this function. */
export function sendRequest<T>(
  config: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<AxiosResponse<T>> {
  if (!options) {
    throw new TypeError(`options is required for the request to ${config.url}`);
  }
  const { httpClient, signal, token } = options;
  const authorization = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return httpClient.request<T>({ ...config, signal, headers: { ...config.headers, ...authorization } });
}
