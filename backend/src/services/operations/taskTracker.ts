/** Tracks work that can outlive its HTTP request, so that shutdown can wait for it. */
export interface TaskTracker {
  trackTask(task: Promise<void>): Promise<void>;
  getRunningCount(): number;
  waitUntilIdle(): Promise<void>;
}

export function createTaskTracker(): TaskTracker {
  const runningTasks = new Set<Promise<void>>();
  return {
    trackTask(task) {
      runningTasks.add(task);
      return task.finally(() => runningTasks.delete(task));
    },
    getRunningCount: () => runningTasks.size,
    async waitUntilIdle() {
      while (runningTasks.size > 0) await Promise.allSettled(runningTasks);
    },
  };
}
