import type { Authentication } from '../../http/authentication.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimit.js';
import { findCompanyByApiKey } from './repository.js';
import type { Company } from './schemas.js';

/** Counted per company and never per recipient, so a 429 says nothing about a resident. */
export const COMPANY_RATE_LIMIT: RateLimit = {
  name: 'company_requests',
  maxCount: 600,
  windowSeconds: 600,
  errorCode: 'too_many_requests',
};

export const companyAuthentication: Authentication<Company> = {
  schemeName: 'companyApiKey',
  description: 'The key that the operator issued with the company command',
  errors: { 429: COMPANY_RATE_LIMIT.errorCode },
  async findPrincipal({ database }, apiKey) {
    const company = await findCompanyByApiKey(database, apiKey);
    if (company) await consumeRateLimit(database, COMPANY_RATE_LIMIT, company.id);
    return company;
  },
};
