import { randomUUID } from 'node:crypto';
import { getWorkoutEndpoint } from '@coached/api/endpoints/workouts';
import { screen } from '@testing-library/react-native';
import { launchAs, pressButton, pressControl } from './actions.ts';
import { server } from './server.ts';

/** The generator takes its seed from the first group of a UUID, which is constant on this phone. */
export async function launchWithFixedSeed(profile = {}) {
  const member = await server.createMember(profile);
  const phone = await launchAs(member, { createUuid: () => `12345678${randomUUID().slice(8)}` });
  return { phone, member };
}

/** Goes from Today to a generated workout, after selecting `optionLabels` in the form. */
export async function generateSession(...optionLabels: string[]) {
  await pressButton('Generate');
  for (const label of optionLabels) {
    await pressControl('radio', label);
  }
  await pressButton('Generate session');
  await screen.findByRole('button', { name: 'Regenerate' });
}

/** Returns the label of each Swap button, which names its movement. */
export function listMainMovementLabels() {
  return screen
    .getAllByRole('button', { name: /^Swap / })
    .map(({ props }) => props.accessibilityLabel);
}

export async function listServerWorkouts(user) {
  const rows = await server.runSql('select id from workouts where owner_id = $1', [user.userId]);
  return Promise.all(
    rows.map(({ id }) => user.call(getWorkoutEndpoint, { params: { workoutId: id } })),
  );
}
