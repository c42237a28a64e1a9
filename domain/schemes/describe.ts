import { getCountryOrDefault } from '@/domain/home/countries';
import { t } from '@/i18n';

import { isFullMatch, type SchemeField, type SchemeHome, type SchemeMatch } from './matching';

function describeField(field: SchemeField, { buildYear, energyLabel, tenure }: SchemeHome): string {
  if (field === 'tenure') return t(tenure === 'tenant' ? 'schemes.reasons.tenant' : 'schemes.reasons.owner');
  return t(`schemes.reasons.${field}`, { buildYear, energyLabel });
}

/** One line with the reason for a match, or with the fields that would decide it. */
export function describeMatch(match: SchemeMatch, home: SchemeHome): string {
  if (!isFullMatch(match)) {
    return t('schemes.mayFit', { fields: match.missingFields.map((field) => t(`schemes.fields.${field}`)).join(', ') });
  }
  const reasons = match.matchedFields.map((field) => describeField(field, home)).join(', ');
  return t('schemes.matches', { reasons: reasons || getCountryOrDefault(home.countryCode).name });
}

export function getSourceHost(sourceUrl: string): string {
  return new URL(sourceUrl).hostname.replace(/^www\./, '');
}
