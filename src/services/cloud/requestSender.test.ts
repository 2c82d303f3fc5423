import { createManualNetwork } from '../../../dev/standIns/manualNetwork';
import { ExportStoreError } from '../../ports/exportStore';
import { createRequestSender } from './requestSender';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const resolveStored = async () => 'stored';
const failWith = (status, retryAfterMs) => () =>
  Promise.reject(new ExportStoreError(status, retryAfterMs));
const waitForAbort = (signal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

/** Each behaviour serves one attempt; the last one serves all further attempts. */
async function runRequest(behaviours, network = createManualNetwork()) {
  const attemptTimesS = [];
  const outcome = createRequestSender(network)((signal) => {
    const behaviour = behaviours[attemptTimesS.length] ?? behaviours.at(-1);
    attemptTimesS.push(Date.now() / 1000);
    return behaviour(signal);
  }).catch((error) => error.message);
  await jest.runAllTimersAsync();
  return { outcome: await outcome, attemptTimesS };
}

test.each([
  ['a 5xx is retried three times with backoff', [failWith(503)], [0, 1, 3, 7], 'error 503'],
  ['an attempt times out after 30 s', [waitForAbort], [0, 31, 63, 97], 'did not answer'],
  ['a successful retry ends the retries', [failWith(500), resolveStored], [0, 1], 'stored'],
  ['a 401 is retried once, at once', [failWith(401)], [0, 0], 'did not accept this device'],
  ['a 403 is retried once, at once', [failWith(403), resolveStored], [0, 0], 'stored'],
  ['a 413 is not retried', [failWith(413)], [0], 'cloud space is full'],
  [
    'Retry-After replaces a shorter backoff',
    [failWith(429, 45_000), resolveStored],
    [0, 45],
    'stored',
  ],
  ['a long Retry-After is passed on to the user', [failWith(429, 7_000_000)], [0], 'in 2 hours'],
])('%s', async (_name, behaviours, attemptTimesS, expectedText) => {
  expect(await runRequest(behaviours)).toEqual({
    attemptTimesS,
    outcome: expect.stringContaining(expectedText),
  });
});

test('losing the connection on the last retry reports offline, not a failure', async () => {
  const network = createManualNetwork();
  const disconnectNetwork = async () => {
    network.setOnline(false);
    throw new TypeError('Network request failed');
  };
  const behaviours = [failWith(500), failWith(500), failWith(500), disconnectNetwork];
  expect((await runRequest(behaviours, network)).outcome).toBe('Offline – try later');
});
