import type { AxiosInstance } from 'axios';

import type { Scheme } from '@/domain/schemes/matching';
import { createInvalidResponseError } from '@/services/apiClient';

export interface SchemeService {
  /** Returns the schemes of all countries, so the request says nothing about the home. */
  fetchSchemes(): Promise<Scheme[]>;
}

export function createSchemeService({ api }: { api: AxiosInstance }): SchemeService {
  return {
    async fetchSchemes() {
      const { data } = await api.get<Scheme[]>('/schemes');
      // A captive portal's page must not replace the cached list.
      if (!Array.isArray(data)) throw createInvalidResponseError('/schemes');
      return data;
    },
  };
}
