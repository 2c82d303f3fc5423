import { runStepsAsync } from './steps';

function* appendInSteps(log) {
  log.push('first');
  yield;
  log.push('second');
  return log;
}

test('the asynchronous runner pauses between steps', async () => {
  const log = [];
  const result = await runStepsAsync(appendInSteps(log), async () => log.push('pause'));
  expect(result).toEqual(['first', 'pause', 'second']);
});

test('a rejected pause cancels the remaining steps', async () => {
  const log = [];
  const run = runStepsAsync(appendInSteps(log), () => Promise.reject(new Error('Cancelled')));
  await expect(run).rejects.toThrow('Cancelled');
  expect(log).toEqual(['first']);
});
