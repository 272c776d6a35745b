import diagnosticsChannel from 'node:diagnostics_channel';
import { WorkerPool } from './worker-pool';

let pool;
let latestWorker;

const recordWorker = ({ worker }) => (latestWorker = worker);
beforeAll(() => diagnosticsChannel.subscribe('worker_threads', recordWorker));
afterAll(() => diagnosticsChannel.unsubscribe('worker_threads', recordWorker));

async function startPool() {
  pool = new WorkerPool({
    filename: require.resolve('@/test/fixtures/pool-worker.js'),
    concurrency: 1,
    maxQueueLength: 1,
    maxWaitMilliseconds: 60_000,
    timeoutMilliseconds: 60_000,
  });
  await pool.warmUp('echo');
  return pool.run('echo');
}

afterEach(() => {
  jest.useRealTimers();
  return pool.close();
});

test('replaces a crashed worker, which then runs the queued task', async () => {
  const firstThreadId = await startPool();
  const [crashedTask, queuedTask] = [pool.run('exit'), pool.run('echo')];
  await expect(crashedTask).rejects.toMatchObject({ statusCode: 503, code: 'job_failed' });
  expect(await queuedTask).toBeGreaterThan(firstThreadId);
});

test('replaces a worker that exceeds the time limit', async () => {
  const firstThreadId = await startPool();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const task = pool.run('hang');
  jest.advanceTimersByTime(60_000);
  await expect(task).rejects.toMatchObject({ statusCode: 503, code: 'job_timeout' });
  expect(await pool.run('echo')).toBeGreaterThan(firstThreadId);
});

test('replaces a worker that stops while idle', async () => {
  const firstThreadId = await startPool();
  await latestWorker.terminate();
  expect(await pool.run('echo')).toBeGreaterThan(firstThreadId);
});

test('keeps a worker whose task throws', async () => {
  const firstThreadId = await startPool();
  await expect(pool.run('throw')).rejects.toMatchObject({ code: 'job_failed' });
  expect(await pool.run('echo')).toBe(firstThreadId);
});

test('refuses a task beyond the queue length', async () => {
  await startPool();
  const outcomes = await Promise.allSettled(['echo', 'echo', 'echo'].map((task) => pool.run(task)));
  expect(outcomes.map(({ reason }) => reason?.statusCode)).toEqual([undefined, undefined, 429]);
});
