import type { Scheme } from '@/domain/schemes/matching';
import type { SchemeService } from '@/services/schemes/schemeService';

import schemes from '../schemes.json';

/** schemes.json is a copy of the server's data file, which the server validates. */
export function createDemoSchemeService(): SchemeService {
  return { fetchSchemes: () => Promise.resolve(schemes as Scheme[]) };
}
