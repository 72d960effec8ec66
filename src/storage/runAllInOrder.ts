/** Runs every task, one at a time, even after a failure. Rejects with the first error. */
export async function runAllInOrder(tasks: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runTask of tasks) {
    await runTask().catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
