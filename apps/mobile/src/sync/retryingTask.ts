import { createSerialQueue } from './serialQueue';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * Returns a function that runs `task` and never rejects. Runs do not overlap, calls during a run
 * share the next one, and a failed run repeats with exponential backoff until `signal` aborts.
 */
export function createRetryingTask(
  task: () => Promise<void>,
  signal: AbortSignal
): () => Promise<void> {
  const runSerially = createSerialQueue();
  let nextRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_DELAY_MS;
  signal.addEventListener('abort', () => clearTimeout(timer));

  function requestRun(): Promise<void> {
    nextRun ??= runSerially(runTask);
    return nextRun;
  }

  async function runTask(): Promise<void> {
    nextRun = null;
    clearTimeout(timer);
    try {
      await task();
      delayMs = FIRST_DELAY_MS;
    } catch {
      if (!signal.aborted) {
        timer = setTimeout(() => void requestRun(), delayMs);
        delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
      }
    }
  }

  return requestRun;
}
