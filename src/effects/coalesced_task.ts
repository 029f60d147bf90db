export interface CoalescedTask {
  /** Runs never overlap, and requests during a run cause one more. */
  requestRun(): void
  /** Lets a run in progress finish, and starts no other. */
  stopRuns(): void
}

/** `task` handles its own failures. */
export function createCoalescedTask(task: () => Promise<void>): CoalescedTask {
  let isRunning = false
  let isStale = false
  let isStopped = false

  async function runWhileStale(): Promise<void> {
    isRunning = true
    while (isStale && !isStopped) {
      isStale = false
      await task()
    }
    isRunning = false
  }

  return {
    requestRun() {
      isStale = true
      if (!isRunning) void runWhileStale()
    },
    stopRuns() {
      isStopped = true
    }
  }
}
