import type { AxiosInstance } from 'axios';

import type { Scheme } from '@/domain/schemes/matching';
import { fetchList } from '@/services/fetchList';

export interface SchemeService {
  /** Returns the schemes of all countries, so the request says nothing about the home. */
  fetchSchemes(): Promise<Scheme[]>;
}

export function createSchemeService({ api }: { api: AxiosInstance }): SchemeService {
  return { fetchSchemes: () => fetchList<Scheme>(api, '/schemes') };
}
