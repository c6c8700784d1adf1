const lastTasks = new WeakMap<object, Promise<unknown>>();

/** Starts `task` once every earlier task for the same `resource` has settled. */
export function runInOrder(
  resource: object,
  task: () => Promise<void>,
): Promise<void> {
  const result = Promise.allSettled([lastTasks.get(resource)]).then(task);
  lastTasks.set(resource, result);
  return result;
}
