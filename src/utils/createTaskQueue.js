/** Returns `enqueue(task)`, which runs async tasks one at a time and settles with each task. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();

  return function enqueue(task) {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
}
