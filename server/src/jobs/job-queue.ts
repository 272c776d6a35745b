import fastq from 'fastq';
import { ApiError } from '../api-error';

export interface JobLimits {
  /** Number of jobs that run at once. */
  concurrency: number;
  /** Number of jobs that may wait. Further jobs are refused with 429. */
  maxQueueLength: number;
  /** A job that waited longer is refused with 429, since its client is about to time out. */
  maxWaitMilliseconds: number;
  /** Time limit of one job, counted from its start. */
  timeoutMilliseconds: number;
}

/** A job must stop and reject soon after `signal` aborts. */
type Job<Result> = (signal: AbortSignal) => Promise<Result>;

function createBusyError(): ApiError {
  return new ApiError(429, 'server_busy', 'The job queue is full');
}

/** A bounded first-in, first-out queue. Every rejection is an `ApiError`. */
export class JobQueue {
  private readonly queue: fastq.queueAsPromised<() => Promise<unknown>>;

  constructor(private readonly limits: JobLimits) {
    this.queue = fastq.promise((startJob) => startJob(), limits.concurrency);
  }

  async run<Result>(job: Job<Result>): Promise<Result> {
    const { concurrency, maxQueueLength, maxWaitMilliseconds } = this.limits;
    if (this.queue.running() + this.queue.length() >= concurrency + maxQueueLength) {
      throw createBusyError();
    }
    const enqueueTime = performance.now();
    return this.queue.push(async () => {
      if (performance.now() - enqueueTime > maxWaitMilliseconds) throw createBusyError();
      return this.runWithTimeout(job);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.drained();
  }

  private async runWithTimeout<Result>(job: Job<Result>): Promise<Result> {
    const { timeoutMilliseconds } = this.limits;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMilliseconds);
    try {
      return await job(controller.signal);
    } catch (error) {
      if (controller.signal.aborted) {
        throw new ApiError(503, 'job_timeout', `The job exceeded ${timeoutMilliseconds} ms`);
      }
      if (error instanceof ApiError) throw error;
      throw new ApiError(503, 'job_failed', 'The job failed', { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }
}
