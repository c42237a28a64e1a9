import type { AxiosInstance } from 'axios';

import type { components } from '@/types/api';

export type Address = components['schemas']['GeocodeResult'];

export interface GeocodeService {
  /** Towns of `countryCode` rank first. */
  searchAddresses(query: string, countryCode: string, signal?: AbortSignal): Promise<Address[]>;
}

export function createGeocodeService({ api }: { api: AxiosInstance }): GeocodeService {
  return {
    async searchAddresses(query, countryCode, signal) {
      const response = await api.get<Address[]>('/geocode', { params: { q: query, country: countryCode }, signal });
      return response.data;
    },
  };
}
