const lastHolders = new Map<string, Promise<unknown>>();

/** Runs tasks of one name one at a time, in the order asked. */
export function withLock<TResult>(name: string, task: () => Promise<TResult>): Promise<TResult> {
    const result = (lastHolders.get(name) ?? Promise.resolve()).then(task, task);
    lastHolders.set(name, result);
    return result;
}
