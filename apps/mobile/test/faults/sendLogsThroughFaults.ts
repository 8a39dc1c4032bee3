import { setTimeout } from 'node:timers/promises';
import { createRandom, drawInteger, shuffleByWeight } from '@coached/domain/generator/random';
import chunk from 'lodash/chunk';
import { logsAtom } from '../../src/features/logs/logsAtom.ts';
import { saveLogWrite } from '../../src/features/logs/logWrites.ts';
import { writeQueueAtom } from '../../src/sync/writeQueue.ts';
import { createTestPhone } from '../createTestPhone.tsx';
import { startKillableQueue } from './startKillableQueue.ts';
import { startKillableServer } from './startKillableServer.ts';
import { startProxy } from './startProxy.ts';

const LOG_COUNT_PER_BATCH = 50;

/** About the duration of a save, so that a kill can come before, during or after its transaction. */
const MAX_DELAY_MS = 15;

/** Each fault returns the response that the phone receives, or null for a closed connection. */
const FAULT_BY_NAME = {
  dropRequest: async () => null,

  async dropResponse({ forwardRequest }) {
    await forwardRequest();
    return null;
  },

  async delayResponse({ forwardRequest, delayMs }) {
    return setTimeout(delayMs, await forwardRequest());
  },

  /** The request races with the phone's retry of it. */
  async delayRequestPastDisconnect({ forwardRequest, delayMs }) {
    void setTimeout(delayMs).then(forwardRequest);
    return null;
  },

  return503BeforeSave: async () => ({
    status: 503,
    body: JSON.stringify({ code: 'unavailable', message: 'injected fault' }),
  }),

  async return502AfterSave({ forwardRequest }) {
    await forwardRequest();
    return { status: 502, body: '<h1>Bad Gateway</h1>' };
  },

  async killServer({ forwardRequest, delayMs, server }) {
    const response = forwardRequest();
    await setTimeout(delayMs);
    await server.killAndRestart();
    return response;
  },

  async killApp({ forwardRequest, delayMs, queue }) {
    const response = forwardRequest();
    await setTimeout(delayMs);
    await queue.killAndRestart();
    return response;
  },
};

/** Returns a fault or null for each of the first `requestCount` requests. */
function scheduleFaults({ countByFaultName, requestCount, seed }) {
  const random = createRandom(seed);
  const faults = Object.entries(countByFaultName).flatMap(([name, count]) =>
    Array.from({ length: count }, () => ({ name, delayMs: drawInteger(random, 0, MAX_DELAY_MS) })),
  );
  const schedule = [...faults, ...Array(requestCount - faults.length).fill(null)];
  return shuffleByWeight(random, schedule, () => 1);
}

/** Saves `logs` through the real write queue, a faulty proxy and a server process of its own. */
export async function sendLogsThroughFaults({ member, logs, countByFaultName, seed }) {
  const faultByRequestIndex = scheduleFaults({ countByFaultName, requestCount: logs.length, seed });
  const injectedFaultNames: string[] = [];
  let requestCount = 0;

  const server = await startKillableServer();
  const proxy = await startProxy({
    getTargetUrl: server.getUrl,
    handleRequest(forwardRequest) {
      const fault = faultByRequestIndex[requestCount];
      requestCount += 1;
      if (!fault) {
        return forwardRequest();
      }
      injectedFaultNames.push(fault.name);
      return FAULT_BY_NAME[fault.name]({ forwardRequest, delayMs: fault.delayMs, server, queue });
    },
  });
  const phone = createTestPhone({ connection: { baseUrl: proxy.url, fetch } });
  await phone.storeCredentials(member);
  const queue = await startKillableQueue(phone.platform);

  try {
    for (const batch of chunk(logs, LOG_COUNT_PER_BATCH)) {
      batch.forEach((log) => queue.enqueueWrite(saveLogWrite, log));
      await queue.waitUntilSent();
    }
    await queue.killAndRestart();
    return {
      injectedFaultNames,
      phoneLogs: queue.readAtom(logsAtom),
      queuedWrites: queue.readAtom(writeQueueAtom),
    };
  } finally {
    queue.kill();
    proxy.stop();
    await server.kill();
  }
}
