import type { Company } from '@/domain/inbox/companies';

function defineCompany(number: number, name: string, category: Company['category']): Company {
  return { id: `c0000000-0000-4000-8000-00000000000${number}`, name, category, isActive: true, isSample: true };
}

/** Fictional companies, in the order of their names. */
export const SAMPLE_COMPANIES = {
  electrician: defineCompany(1, 'Brightwire Electrical', 'trades'),
  housing: defineCompany(2, 'Elm Housing', 'housing'),
  cleaner: defineCompany(3, 'Fresh Linen Cleaning', 'cleaning'),
  insurer: defineCompany(4, 'Hillside Insurance', 'other'),
  water: defineCompany(5, 'Northfield Water', 'utility'),
  plumber: defineCompany(6, 'Riverside Plumbing', 'trades'),
  mover: defineCompany(7, 'Two Oaks Removals', 'movers'),
};

/** What the demo shares as the resident's e-mail address. */
export const SAMPLE_EMAIL = 'resident@example.com';
