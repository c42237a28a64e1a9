import { router } from 'expo-router';

import { getCountryOrDefault } from '@/domain/home/countries';
import type { SchemeHome } from '@/domain/schemes/matching';
import { t } from '@/i18n';

export function openHomeForm(): void {
  router.push('/home-details/edit');
}

/** The title and value of a row that shows one field of the home. */
export function describeHomeField(field: keyof SchemeHome, home: SchemeHome): { title: string; value: string } {
  const values = {
    countryCode: getCountryOrDefault(home.countryCode).name,
    buildYear: home.buildYear,
    energyLabel: home.energyLabel,
    tenure: home.tenure && t(`home.tenures.${home.tenure}`),
  };
  return {
    title: t(field === 'countryCode' ? 'home.form.country' : `home.form.${field}`),
    value: String(values[field] ?? t('common.notSet')),
  };
}
