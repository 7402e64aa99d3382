/** Runs `task` without awaiting it. Use it for work that the next launch or sync repeats. */
export function runInBackground(taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn(`Background task "${taskName}" failed`, error));
}
