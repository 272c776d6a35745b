import { Piscina } from 'piscina';
import { type JobLimits, JobQueue } from './job-queue';

export interface WorkerPoolOptions extends JobLimits {
  /** Path of a module whose default export is the task handler, or a promise of it. */
  filename: string;
  workerData?: unknown;
  /** Lowers the scheduling priority of the threads. */
  niceIncrement?: number;
}

/** Runs CPU-bound tasks on worker threads. A worker that crashes or times out is replaced. */
export class WorkerPool<Task, Result> {
  private readonly pool: Piscina<Task, Result>;
  /** Piscina's own `maxQueue` does not count tasks that have an abort signal. */
  private readonly queue: JobQueue;

  constructor({ filename, workerData, niceIncrement = 0, ...limits }: WorkerPoolOptions) {
    this.queue = new JobQueue(limits);
    this.pool = new Piscina({
      filename,
      workerData,
      // On other platforms, the priority would change for the whole process.
      niceIncrement: process.platform === 'linux' ? niceIncrement : 0,
      minThreads: limits.concurrency,
      maxThreads: limits.concurrency,
      // An idle worker keeps its event loop running, so that it notices a crashed child thread.
      atomics: 'disabled',
      execArgv: ['--require', require.resolve('tsx/cjs')],
    });
    // Emitted when an idle worker crashes. Piscina replaces the worker, and no task is affected.
    this.pool.on('error', () => {});
  }

  /** Runs `task` once per worker, without a time limit. Closes the pool if a worker cannot start. */
  async warmUp(task: Task): Promise<void> {
    try {
      await Promise.all(this.pool.threads.map(() => this.pool.run(task)));
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  run(task: Task): Promise<Result> {
    return this.queue.run((signal) => this.pool.run(task, { signal }));
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
