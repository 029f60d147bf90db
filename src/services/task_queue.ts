export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    // The caller of the previous task handles its rejection.
    const result = lastTask.then(task, task)
    lastTask = result
    return result
  }
}
