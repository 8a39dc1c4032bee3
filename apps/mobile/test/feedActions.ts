import { screen } from '@testing-library/react-native';
import { launchAs, openTab, pressButton } from './actions.ts';

/** The feed must have a post. */
export async function openFeed() {
  await openTab('Community');
  await screen.findAllByRole('checkbox', { name: /^Kudos/ });
}

export async function launchIntoFeed(user) {
  const phone = await launchAs(user);
  await openFeed();
  return phone;
}

/** Launches the app as `user` and opens the only post of their feed. */
export async function launchIntoPost(user) {
  const phone = await launchIntoFeed(user);
  await pressButton(/^\d+ comments?$/);
  return phone;
}
