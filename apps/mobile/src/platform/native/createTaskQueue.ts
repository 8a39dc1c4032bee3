import noop from 'lodash/noop';

/** Returns a function that starts `task` once every earlier task has succeeded or failed. */
export function createTaskQueue(): (task: () => Promise<void> | void) => Promise<void> {
  let lastResult = Promise.resolve();
  return (task) => {
    lastResult = lastResult.catch(noop).then(task);
    return lastResult;
  };
}
