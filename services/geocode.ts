import type { AxiosInstance } from 'axios';

import type { components } from '@/types/api';

import { fetchList } from './fetchList';

export type Address = components['schemas']['GeocodeResult'];

export interface GeocodeService {
  /** Towns of `countryCode` rank first. */
  searchAddresses(query: string, countryCode: string, signal?: AbortSignal): Promise<Address[]>;
}

export function createGeocodeService({ api }: { api: AxiosInstance }): GeocodeService {
  return {
    searchAddresses: (query, countryCode, signal) =>
      fetchList<Address>(api, '/geocode', { params: { q: query, country: countryCode }, signal }),
  };
}
