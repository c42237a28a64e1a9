import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { createInvalidResponseError } from './apiClient';

/** Rejects a body that is not an array, such as a gateway's HTML page, which must not replace a cached list. */
export async function fetchList<Item>(api: AxiosInstance, path: string, config?: AxiosRequestConfig): Promise<Item[]> {
  const { data } = await api.get<Item[]>(path, config);
  if (!Array.isArray(data)) throw createInvalidResponseError(path);
  return data;
}
