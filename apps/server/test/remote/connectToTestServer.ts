import { readSignInCode } from '../readSignInCode.ts';
import { createUserFactory } from '../testUsers.ts';

/** Returns the user factory and the privileged steps of the server from `startServerProcess`. */
export function connectToTestServer() {
  const { url, inboxUrl, stepUrl, stepNames, clockOffsetMs } = JSON.parse(process.env.TEST_SERVER);

  async function runStep(stepName: string, ...stepArguments: unknown[]) {
    const response = await fetch(`${stepUrl}/${stepName}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(stepArguments),
    });
    const { result, message } = await response.json();
    if (!response.ok) {
      throw new Error(`step ${stepName} failed: ${message}`);
    }
    return result;
  }

  const steps = Object.fromEntries(
    stepNames.map((name: string) => [name, runStep.bind(null, name)]),
  );
  return {
    ...steps,
    ...createUserFactory({ baseUrl: url, fetch }, steps),
    url,
    getNowMs: () => Date.now() + clockOffsetMs,
    readSignInCode: (email: string) => readSignInCode(inboxUrl, email),
  };
}
