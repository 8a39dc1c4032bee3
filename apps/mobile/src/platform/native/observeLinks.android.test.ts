import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Linking } from 'react-native';
import { observeLinks } from './observeLinks.ts';

async function enterForeground() {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange('active');
  await flushPromises();
}

test('the link that launched the app is reported once', async () => {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValue('coachedworkout://join/MAYA');
  observeLinks(listener);

  await enterForeground();

  expect(listener.mock.calls).toEqual([['coachedworkout://join/MAYA']]);
});

test('a link that starts a new activity in a running process is reported', async () => {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValue(null);
  observeLinks(listener);

  Linking.getInitialURL.mockResolvedValue('coachedworkout://join/MAYA');
  await enterForeground();

  expect(listener.mock.calls).toEqual([['coachedworkout://join/MAYA']]);
});
