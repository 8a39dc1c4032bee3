import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestPhone } from './createTestPhone.tsx';
import { server } from './server.ts';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string, isOn: boolean) {
  await fireEvent.press(await screen.findByRole('switch', { name: label, checked: !isOn }));
}

/** Opens the field `label` and picks `{ date }` or `{ time }`. */
export async function pickDateTime(label: string, changes) {
  await pressButton(new RegExp(`^${label}: `));
  const picker = screen.getByTestId('date-time-picker');
  await fireEvent(picker, 'change', { ...picker.props.value, ...changes });
  await fireEvent(picker, 'close');
}

export async function signInWithCode(email: string) {
  await enterText('Email', email);
  await pressButton('Email me a code');
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', await server.readSignInCode(email));
  await pressButton('Sign in');
}

function readStorage(phone, user, key: string) {
  return phone.platform.openStorage(`user-${user.userId}`).getItem(key);
}

/** Launches the app signed in as `user`, and waits until Today has finished its first requests. */
export async function launchAs(user, phoneOptions = {}) {
  const phone = createTestPhone(phoneOptions);
  await phone.storeCredentials(user);
  await phone.launchApp();
  await screen.findByLabelText(/^This week/);
  await waitFor(() => expect(readStorage(phone, user, 'entitlement')).not.toBeNull());
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  return phone;
}

/** Makes the app sync its logs, schedule, profile and entitlement. */
export async function returnToForeground(phone) {
  await phone.setForeground(false);
  await phone.setForeground(true);
}

/** Waits until the persisted query cache contains every one of `texts`. */
export function waitUntilCached(phone, user, ...texts: string[]) {
  return waitFor(() =>
    expect(texts.filter((text) => !readStorage(phone, user, 'queryCache')?.includes(text))).toEqual(
      [],
    ),
  );
}

export function waitUntilSynced(phone, user) {
  return waitFor(() =>
    expect(JSON.parse(readStorage(phone, user, 'writeQueue')).value).toEqual([]),
  );
}

/** Launches the app as a subscriber whose next step is a pick with `workoutFields`. */
export async function launchWithPick(workoutFields = {}, { profile = {}, ...phoneOptions } = {}) {
  const { coachId } = await server.createCoach();
  const workout = await server.insertPick({
    coachId,
    publishedAt: '2027-01-01T00:00:00Z',
    ...workoutFields,
  });
  const member = await server.createMember({ coachId, ...profile });
  const phone = await launchAs(member, phoneOptions);
  await screen.findByText('Coach’s pick');
  return { phone, member, workout };
}

/** Presses Start and lets the countdown finish. */
export async function startSession(phone) {
  await pressButton('Start');
  await screen.findByText('GET READY');
  await phone.advanceSeconds(10);
}

export async function endSession() {
  await pressButton('End');
  await pressButton('End workout');
}
