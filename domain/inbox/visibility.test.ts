import { getAllowedCompanyIds, getVisibleMessages, isEventVisible } from './visibility';

const EARLIER = '2027-01-04T10:00:00.000Z';
const LATER = '2027-01-05T10:00:00.000Z';

describe('getAllowedCompanyIds', () => {
  it('allows no company by default', () => {
    expect(getAllowedCompanyIds([]).size).toBe(0);
  });

  it.each([
    { allowedAt: LATER, blockedAt: EARLIER, expected: true },
    { allowedAt: EARLIER, blockedAt: LATER, expected: false },
    { allowedAt: LATER, blockedAt: LATER, expected: false },
  ])('gives $expected when allowed at $allowedAt and blocked at $blockedAt', ({ allowedAt, blockedAt, expected }) => {
    const allowedIds = getAllowedCompanyIds([
      { companyId: 'water', allowed: true, updatedAt: allowedAt },
      { companyId: 'water', allowed: false, updatedAt: blockedAt },
    ]);
    expect(allowedIds.has('water')).toBe(expected);
  });
});

describe('getVisibleMessages', () => {
  const waterMessage = { companyId: 'water', receivedAt: EARLIER };
  const housingMessage = { companyId: 'housing', receivedAt: LATER };

  it('hides the messages of a blocked company', () => {
    expect(getVisibleMessages([waterMessage, housingMessage], new Set(['water']))).toEqual([waterMessage]);
  });

  it('lists the newest message first', () => {
    const messages = getVisibleMessages([waterMessage, housingMessage], new Set(['water', 'housing']));
    expect(messages).toEqual([housingMessage, waterMessage]);
  });
});

describe('isEventVisible', () => {
  it('shows the event of a visible message', () => {
    expect(isEventVisible({ type: 'message', refId: 'visible' }, new Set(['visible']))).toBe(true);
  });

  it('hides the event of any other message', () => {
    expect(isEventVisible({ type: 'message', refId: 'hidden' }, new Set(['visible']))).toBe(false);
  });

  it('shows events of other types', () => {
    expect(isEventVisible({ type: 'fix', refId: 'request' }, new Set())).toBe(true);
  });
});
