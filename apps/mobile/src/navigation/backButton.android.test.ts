import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { launchAs, openTab, pressButton, pressControl } from '../../test/actions.ts';
import { server } from '../../test/server.ts';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(async () => {
  exitApp.mockClear();
  await launchAs(await server.createMember());
});

test('closes the top screen', async () => {
  await pressButton('Log activity');

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();
});

test('asks before it discards a form', async () => {
  await pressButton('Log activity');
  await pressControl('radio', 'Swim');

  await pressBackButton();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('returns from another tab to Today', async () => {
  await openTab('Progress');

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(exitApp).not.toHaveBeenCalled();
});

test('leaves the app from Today', async () => {
  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
