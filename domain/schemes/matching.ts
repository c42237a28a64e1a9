import { listEnergyLabels } from '@/domain/home/energyLabels';
import type { components } from '@/types/api';
import type { Home } from '@/types/records';

export type Scheme = components['schemas']['Scheme'];
export type SchemeHome = Pick<Home, 'countryCode' | 'buildYear' | 'energyLabel' | 'tenure'>;
export type SchemeField = Exclude<keyof SchemeHome, 'countryCode'>;

export interface SchemeMatch {
  scheme: Scheme;
  /** The home's fields that meet a criterion. The country always does. */
  matchedFields: SchemeField[];
  /** The fields that a criterion needs and the home lacks. */
  missingFields: SchemeField[];
}

interface CriterionResult {
  field: SchemeField;
  /** Null when the home lacks the field. */
  isMet: boolean | null;
}

function getLatestBuildYear({ maxBuildYear, minAgeYears }: Scheme['criteria'], today: string): number {
  const currentYear = Number(today.slice(0, 4));
  return Math.min(maxBuildYear ?? Infinity, minAgeYears === undefined ? Infinity : currentYear - minAgeYears);
}

function checkCriteria(criteria: Scheme['criteria'], home: SchemeHome, today: string): CriterionResult[] {
  const results: CriterionResult[] = [];
  const latestBuildYear = getLatestBuildYear(criteria, today);
  if (latestBuildYear !== Infinity) {
    results.push({ field: 'buildYear', isMet: home.buildYear === null ? null : home.buildYear <= latestBuildYear });
  }
  if (criteria.energyLabelIn) {
    // A label from another country's scale says nothing about this one.
    const label = listEnergyLabels(home.countryCode).find((candidate) => candidate === home.energyLabel);
    results.push({ field: 'energyLabel', isMet: label === undefined ? null : criteria.energyLabelIn.includes(label) });
  }
  if (criteria.tenureIn) {
    results.push({ field: 'tenure', isMet: home.tenure === null ? null : criteria.tenureIn.includes(home.tenure) });
  }
  return results;
}

export function listOpenSchemes(schemes: readonly Scheme[], countryCode: string, today: string): Scheme[] {
  return schemes.filter(
    ({ criteria, endsOn }) => criteria.countryIn.includes(countryCode) && (endsOn === null || endsOn >= today),
  );
}

/** The open schemes that no criterion rules out, full matches first. `today` is a `YYYY-MM-DD` date. */
export function matchSchemes(schemes: readonly Scheme[], home: SchemeHome, today: string): SchemeMatch[] {
  return listOpenSchemes(schemes, home.countryCode, today)
    .map((scheme) => ({ scheme, results: checkCriteria(scheme.criteria, home, today) }))
    .filter(({ results }) => results.every(({ isMet }) => isMet !== false))
    .map(({ scheme, results }) => ({
      scheme,
      matchedFields: results.filter(({ isMet }) => isMet).map(({ field }) => field),
      missingFields: results.filter(({ isMet }) => isMet === null).map(({ field }) => field),
    }))
    .sort((first, second) => first.missingFields.length - second.missingFields.length);
}

export function isFullMatch(match: SchemeMatch): boolean {
  return match.missingFields.length === 0;
}
