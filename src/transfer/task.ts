/** Long work that yields its progress, from 0 to 1, after each chunk. The caller schedules it. */
export type Task<Result> = Generator<number, Result, void>;

const ITEMS_PER_CHUNK = 50;

export function* visitInChunks<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Task<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_CHUNK) {
    const chunk = items.slice(startIndex, startIndex + ITEMS_PER_CHUNK);
    chunk.forEach((item, offset) => visitItem(item, startIndex + offset));
    yield (startIndex + chunk.length) / items.length;
  }
}

/** Maps the progress of `task` onto the range that it occupies in a larger task. */
export function* scaleProgress<Result>(
  startFraction: number,
  endFraction: number,
  task: Task<Result>,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  return step.value;
}

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
