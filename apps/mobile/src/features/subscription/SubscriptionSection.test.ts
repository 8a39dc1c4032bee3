import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchAs, pressButton } from '../../../test/actions.ts';
import { server } from '../../../test/server.ts';
import { describeEntitlement } from './describeEntitlement.ts';

test.each([
  [{ renewsAt: '2027-02-13T20:00:00Z' }, 'Annual plan', 'Renews on Feb 14, 2027'],
  [
    { renewsAt: '2027-02-13T20:00:00Z', trial: true },
    'Annual plan',
    'Free trial. First payment on Feb 14, 2027',
  ],
  [{}, 'Annual plan', 'Active until Feb 15, 2027'],
  [{ active: false }, 'Not subscribed', 'Your access ended on Feb 15, 2027'],
  [{ plan: null, expiresAt: null }, 'Complimentary access', 'Active, with no end date'],
])('describes an entitlement with %j in the local time zone', (fields, title, subtitle) => {
  const entitlement = {
    active: true,
    plan: 'annual',
    expiresAt: '2027-02-14T20:00:00Z',
    renewsAt: null,
    ...fields,
  };

  expect(describeEntitlement(entitlement, 'Asia/Tokyo')).toEqual({ title, subtitle });
});

test('links to the store that bills the member', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await launchAs(await server.createMember());
  await pressButton('Settings');

  await pressButton('Manage in App Store');

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('shows the trial after a visitor subscribes from Settings', async () => {
  await launchAs(await server.createVisitor());
  await pressButton('Settings');

  await pressButton('Subscribe');
  await pressButton('Start free trial');

  expect(await screen.findByText('Free trial until Jan 20, 2027')).toBeOnTheScreen();
});
