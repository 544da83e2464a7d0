import { hasStatus } from './api';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Runs an operation, one run at a time, and repeats it with backoff until it succeeds. */
export class RetryingTask {
  private isRunning = false;
  private isRequested = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly operation: () => Promise<void>) {}

  /** A request during a run causes one more run after it. */
  requestRun(): void {
    this.isRequested = true;
    if (!this.isRunning) {
      void this.runWhileRequested();
    }
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isRequested) {
      this.isRequested = false;
      clearTimeout(this.retryTimer);
      try {
        await this.operation();
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRetry(error);
      }
    }
    this.isRunning = false;
  }

  private scheduleRetry(error: unknown): void {
    const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    const retryAfterMs = hasStatus(error, 429) ? error.retryAfterMs : 0;
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.requestRun(), retryAfterMs || backoffMs);
  }
}
