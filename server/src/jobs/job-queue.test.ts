import { JobQueue } from './job-queue';

const LIMITS = {
  concurrency: 1,
  maxQueueLength: 1,
  maxWaitMilliseconds: 5000,
  timeoutMilliseconds: 10_000,
};

function createJob(milliseconds) {
  return (signal) =>
    new Promise((resolve, reject) => {
      setTimeout(resolve, milliseconds, 'done');
      signal.addEventListener('abort', () => reject(signal.reason));
    });
}

/** Submits jobs of the given durations at once, and returns each result or error code. */
async function runJobs(queue, durations) {
  const outcomes = durations.map((duration) =>
    queue.run(createJob(duration)).catch(({ code }) => code),
  );
  await jest.runAllTimersAsync();
  return Promise.all(outcomes);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('refuses a job when the queue is full', async () => {
  expect(await runJobs(new JobQueue(LIMITS), [1, 1, 1])).toEqual(['done', 'done', 'server_busy']);
});

test('accepts jobs again after an overload', async () => {
  const queue = new JobQueue(LIMITS);
  await runJobs(queue, [1, 1, 1]);
  expect(await runJobs(queue, [1, 1])).toEqual(['done', 'done']);
});

test('refuses a job that has waited too long', async () => {
  expect(await runJobs(new JobQueue(LIMITS), [6000, 1])).toEqual(['done', 'server_busy']);
});

test('aborts a job at its time limit', async () => {
  expect(await runJobs(new JobQueue(LIMITS), [11_000])).toEqual(['job_timeout']);
});

test('does not count waiting time against the time limit', async () => {
  expect(await runJobs(new JobQueue(LIMITS), [4000, 9000])).toEqual(['done', 'done']);
});
