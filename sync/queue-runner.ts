import { isPausingFailure } from "./failure-policy";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface QueueJob {
  /** After a failure, jobs with the same id wait for the next pass. */
  id: string;
  execute(): Promise<void>;
}

interface QueueRunnerOptions {
  findNextJob: (failedIds: ReadonlySet<string>) => QueueJob | null;
  signal: AbortSignal;
  onRunEnd?: (hasFailed: boolean) => void;
}

export interface QueueRunner {
  /** Starts a pass, after the current one if there is one. Resolves to its last failure or null. */
  run(): Promise<unknown>;
}

/** Executes jobs one at a time, and repeats a pass that had a failure, with backoff and no limit. */
export function createQueueRunner(options: QueueRunnerOptions): QueueRunner {
  const { findNextJob, signal, onRunEnd } = options;
  let activeRun: Promise<unknown> | null = null;
  let isRerunRequested = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener("abort", () => clearTimeout(retryTimer));

  async function executePass(): Promise<unknown> {
    const failedIds = new Set<string>();
    let failure: unknown = null;
    while (!signal.aborted) {
      const job = findNextJob(failedIds);
      if (job === null) break;
      try {
        await job.execute();
      } catch (error) {
        if (isPausingFailure(error)) return error;
        failedIds.add(job.id);
        failure = error;
      }
    }
    return failure;
  }

  async function executeRun(): Promise<unknown> {
    clearTimeout(retryTimer);
    let failure: unknown;
    do {
      isRerunRequested = false;
      failure = await executePass();
    } while (isRerunRequested);
    activeRun = null;
    if (signal.aborted) return failure;
    onRunEnd?.(failure !== null);
    if (failure === null) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else {
      retryTimer = setTimeout(run, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    return failure;
  }

  function run(): Promise<unknown> {
    isRerunRequested = true;
    activeRun ??= executeRun();
    return activeRun;
  }

  return { run };
}
