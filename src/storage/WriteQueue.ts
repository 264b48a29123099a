import noop from 'lodash/noop';

import { Observable } from './Observable';

const SLOW_WRITE_TIMEOUT_MS = 3000;

/** Must be idempotent, because a failed job runs again. */
type WriteJob = () => Promise<void>;

/** Runs writes one at a time and keeps each failed job until it succeeds or a newer job replaces it. */
export class WriteQueue extends Observable<{ hasUnsavedData: boolean }> {
  private readonly pendingJobs = new Map<string, WriteJob>();
  private tail: Promise<void> = Promise.resolve();
  /** The pass that is queued but has not started. */
  private nextPass: Promise<void> | null = null;

  constructor() {
    super({ hasUnsavedData: false });
  }

  /** Replaces any pending job with the same `jobKey`, and retries every failed job. */
  enqueueJob(jobKey: string, job: WriteJob): void {
    this.pendingJobs.set(jobKey, job);
    void this.flushJobs();
  }

  /** Enqueues a job that frees space, and after it retries the jobs that a full store rejected. */
  enqueueRemoval(jobKey: string, job: WriteJob): void {
    this.pendingJobs.set(jobKey, job);
    void this.flushJobs().then(() => this.flushJobs());
  }

  hasPendingJob(jobKey: string): boolean {
    return this.pendingJobs.has(jobKey);
  }

  discardJob(jobKey: string): void {
    this.pendingJobs.delete(jobKey);
  }

  discardAllJobs(): void {
    this.pendingJobs.clear();
    this.setHasUnsavedData(false);
  }

  /** Resolves when every pending job has been attempted. Never rejects. */
  flushJobs(): Promise<void> {
    this.nextPass ??= this.runExclusively(() => this.runPendingJobs());
    return this.nextPass;
  }

  /** Runs `task` once, after the writes in progress and before later ones. */
  runExclusively(task: () => Promise<void>): Promise<void> {
    const result = this.tail.then(task);
    // The caller receives the rejection through `result`; the chain itself must continue.
    this.tail = result.catch(noop);
    return result;
  }

  private async runPendingJobs(): Promise<void> {
    this.nextPass = null;
    let hasFailure = false;
    for (const [jobKey, job] of this.pendingJobs) {
      const slowWriteTimer = setTimeout(() => this.setHasUnsavedData(true), SLOW_WRITE_TIMEOUT_MS);
      try {
        await job();
        if (this.pendingJobs.get(jobKey) === job) this.pendingJobs.delete(jobKey);
      } catch {
        hasFailure ||= this.pendingJobs.has(jobKey);
      } finally {
        clearTimeout(slowWriteTimer);
      }
    }
    if (hasFailure || this.pendingJobs.size === 0) this.setHasUnsavedData(hasFailure);
  }

  private setHasUnsavedData(hasUnsavedData: boolean): void {
    if (hasUnsavedData !== this.snapshot.hasUnsavedData) this.updateSnapshot({ hasUnsavedData });
  }
}
