import type { Failure } from '../../transfer/failures';
import type { Task } from '../../transfer/task';

export interface TaskMonitor {
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
  isCancelled(): boolean;
}

/** Runs `task` one chunk per turn of the event loop, so that rendering and touches continue. */
export async function runTask<Result>(
  task: Task<Result>,
  monitor: TaskMonitor,
): Promise<Result | Failure> {
  while (!monitor.isCancelled()) {
    const step = task.next();
    if (step.done) return step.value;
    monitor.onProgress(step.value);
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
  return { failure: 'cancelled' };
}
