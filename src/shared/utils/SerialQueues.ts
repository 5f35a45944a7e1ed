/** Runs the tasks of each key one at a time, in the order in which they were enqueued. */
export class SerialQueues {
  private readonly lastTaskByKey = new Map<string, Promise<unknown>>();

  async enqueueTask<Result>(
    key: string,
    runTask: () => Result,
  ): Promise<Result> {
    const previousTask = this.lastTaskByKey.get(key) ?? Promise.resolve();
    const task = previousTask.then(runTask, runTask);
    this.lastTaskByKey.set(key, task);
    try {
      return await task;
    } finally {
      if (this.lastTaskByKey.get(key) === task) {
        this.lastTaskByKey.delete(key);
      }
    }
  }
}
