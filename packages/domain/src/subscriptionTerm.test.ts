import { expect, test } from 'vitest';
import { isEntitledAt } from './entitlement.ts';
import { calculateSubscriptionTerm } from './subscriptionTerm.ts';

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');

function calculateTerm(status, endsAt, isAutoRenewing = true) {
  return calculateSubscriptionTerm(
    { status, endsAtMs: Date.parse(endsAt), isAutoRenewing },
    NOW_MS,
  );
}

test('keeps a renewing subscription active for 24 hours after its period', () => {
  expect(calculateTerm('active', '2027-04-01T08:00:00Z')).toMatchObject({
    renewsAt: '2027-04-01T08:00:00.000Z',
    expiresAt: '2027-04-02T08:00:00.000Z',
  });
});

test('ends a cancelled subscription with its period', () => {
  expect(calculateTerm('active', '2027-04-01T08:00:00Z', false)).toMatchObject({
    renewsAt: null,
    expiresAt: '2027-04-01T08:00:00.000Z',
  });
});

test.each(['suspended', 'ended'])(
  'grants no access with status %s, also within the period',
  (status) => {
    expect(isEntitledAt(calculateTerm(status, '2027-04-01T08:00:00Z'), NOW_MS)).toBe(false);
  },
);

test.each([
  ['daily during its period', 'active', '2027-04-01T08:00:00Z', '2027-03-11T12:00:00.000Z'],
  ['when its period ends', 'active', '2027-03-10T15:00:00Z', '2027-03-10T15:00:00.000Z'],
  ['every 10 minutes while overdue', 'active', '2027-03-10T11:00:00Z', '2027-03-10T12:10:00.000Z'],
  ['daily while suspended', 'suspended', '2027-03-01T08:00:00Z', '2027-03-11T12:00:00.000Z'],
  ['never after it ended', 'ended', '2027-03-01T08:00:00Z', null],
])('refreshes a subscription %s', (_description, status, endsAt, expected) => {
  expect(calculateTerm(status, endsAt).refreshAt).toBe(expected);
});
