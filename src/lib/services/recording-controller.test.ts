import fc from 'fast-check';
import { createFakeMediaServices } from '@/test/support/fake-media';
import { RecordingController } from './recording-controller';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createController() {
  const { audioRecorder, temporaryFiles } = createFakeMediaServices();
  const controller = new RecordingController(audioRecorder, temporaryFiles);
  return { controller, audioRecorder, temporaryFiles };
}

async function recordFor(controller: RecordingController, durationMs: number) {
  const outcome = controller.record();
  await jest.advanceTimersByTimeAsync(durationMs);
  controller.stop();
  return { outcome };
}

test.each([
  [499, 'too-short', 0],
  [500, 'recorded', 1],
])('a hold of %d ms is %s and leaves %d files', async (durationMs, kind, fileCount) => {
  const { controller, temporaryFiles } = createController();

  const { outcome } = await recordFor(controller, durationMs);

  expect(await outcome).toMatchObject({ kind });
  expect(temporaryFiles.uris.size).toBe(fileCount);
});

test('it stops by itself at 60 s', async () => {
  const { controller, audioRecorder } = createController();
  const outcome = controller.record();

  await jest.advanceTimersByTimeAsync(59_900);
  expect(audioRecorder.isInUse).toBe(true);

  await jest.advanceTimersByTimeAsync(100);
  expect(await outcome).toMatchObject({ kind: 'recorded' });
});

test('a second press during a recording is ignored', async () => {
  const { controller } = createController();
  void controller.record();

  expect(await controller.record()).toBeNull();
});

test.each([
  [100, 'too-short'],
  [2000, 'failed'],
])('a stop that rejects after %d ms is %s', async (durationMs, kind) => {
  const { controller, audioRecorder } = createController();
  audioRecorder.start.mockResolvedValueOnce({
    getStatus: () => ({ durationMs, level: 0 }),
    stop: () => Promise.reject(new Error('stop failed')),
  });

  const { outcome } = await recordFor(controller, durationMs);

  expect(await outcome).toEqual({ kind });
  expect(controller.store.getState().phase).toBe('idle');
});

test('no timing of presses overlaps two recordings, leaks a file or leaves it stuck', async () => {
  const durationMs = fc.integer({ min: 0, max: 1200 });
  const presses = fc.array(fc.tuple(durationMs, fc.integer({ min: 0, max: 200 })));
  await fc.assert(
    fc.asyncProperty(presses, async (timings) => {
      const { controller, audioRecorder, temporaryFiles } = createController();
      audioRecorder.startDelayMs = 300;
      const pendingOutcomes = [];
      for (const [holdMs, pauseMs] of timings) {
        pendingOutcomes.push((await recordFor(controller, holdMs)).outcome);
        await jest.advanceTimersByTimeAsync(pauseMs);
      }
      await jest.runAllTimersAsync();
      const outcomes = await Promise.all(pendingOutcomes);

      expect(outcomes).not.toContainEqual({ kind: 'failed' });
      expect([...temporaryFiles.uris]).toEqual(outcomes.flatMap((outcome) => outcome.uri ?? []));
      expect([audioRecorder.isInUse, controller.store.getState().phase]).toEqual([false, 'idle']);
    }),
    { seed: 1, numRuns: 40 },
  );
});
