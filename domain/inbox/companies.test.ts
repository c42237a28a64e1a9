import { searchCompanies, type Company } from './companies';

const companies: Company[] = [
  { id: 'cleaner', name: 'Éclat Services', category: 'cleaning', isActive: true },
  { id: 'water', name: 'Northfield Water', category: 'utility', isActive: true },
];

it.each([
  { search: ' ECLAT ', expectedIds: ['cleaner'] },
  { search: 'water north', expectedIds: ['water'] },
  { search: 'cleaning', expectedIds: ['cleaner'] },
  { search: '', expectedIds: ['cleaner', 'water'] },
  { search: '.*', expectedIds: [] },
])('finds $expectedIds for "$search"', ({ search, expectedIds }) => {
  expect(searchCompanies(companies, search).map((company) => company.id)).toEqual(expectedIds);
});
