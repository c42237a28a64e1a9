import { foldText, getSearchTerms } from '@/domain/searchText';
import { t } from '@/i18n';
import type { components } from '@/types/api';

/** `isSample` marks the demo's fictional companies. */
export type Company = components['schemas']['Company'] & { isSample?: boolean };

export function describeCompany(company: Company): string {
  const category = t(`inbox.categories.${company.category}`);
  return company.isSample ? `${category} · ${t('inbox.sample')}` : category;
}

/** Every word must occur in the name or the category, whatever its letter case and accents. */
export function searchCompanies(companies: readonly Company[], search: string): Company[] {
  const terms = getSearchTerms(search);
  return companies.filter((company) => {
    const searchText = foldText(`${company.name} ${t(`inbox.categories.${company.category}`)}`);
    return terms.every((term) => searchText.includes(term));
  });
}
