import { foldText } from '@/domain/searchText';
import type { GeocodeService } from '@/services/geocode';

import { SAMPLE_ADDRESS } from '../sampleHome';

/** Knows the sample home's address alone. */
export function createDemoGeocodeService(): GeocodeService {
  return {
    searchAddresses: async (query) =>
      foldText(SAMPLE_ADDRESS.label).includes(foldText(query)) ? [SAMPLE_ADDRESS] : [],
  };
}
