import { hasProAccess } from './entitlement';

const entitlement = {
  isPro: true,
  expiresAt: '2027-01-10T12:00:00.000Z',
  lastVerifiedAt: '2027-01-01T00:00:00.000Z',
};

test('access lasts until the last millisecond of the three-day grace period', () => {
  expect(hasProAccess(entitlement, new Date('2027-01-13T11:59:59.999Z'))).toBe(true);
});

test('access ends exactly three days after expiresAt', () => {
  expect(hasProAccess(entitlement, new Date('2027-01-13T12:00:00.000Z'))).toBe(false);
});

test('a revoked subscription has no grace period', () => {
  expect(hasProAccess({ ...entitlement, isPro: false }, new Date('2027-01-02'))).toBe(false);
});
