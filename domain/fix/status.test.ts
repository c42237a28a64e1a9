import { canChangeStatus, hasCompanyAccess } from './status';

const STATUSES = ['draft', 'sent', 'answered', 'scheduled', 'closed', 'cancelled'] as const;

it('permits exactly the specified status changes', () => {
  const permittedChanges = STATUSES.flatMap((current) =>
    STATUSES.filter((next) => canChangeStatus(current, next)).map((next) => `${current} to ${next}`),
  );
  expect(permittedChanges).toEqual([
    'draft to sent',
    'sent to answered',
    'sent to cancelled',
    'answered to scheduled',
    'scheduled to closed',
  ]);
});

it('gives the company access only between sending and finishing', () => {
  const statuses = STATUSES.filter((status) => hasCompanyAccess({ status, accessEndedAt: null }));
  expect(statuses).toEqual(['sent', 'answered', 'scheduled']);
});

it('gives the company no access after accessEndedAt is set', () => {
  expect(hasCompanyAccess({ status: 'answered', accessEndedAt: '2027-01-05T10:00:00.000Z' })).toBe(false);
});
