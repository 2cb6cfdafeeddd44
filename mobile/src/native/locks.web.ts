/** Tabs share storage, so a lock holds across all of them. */
export async function withLock<TResult>(name: string, task: () => Promise<TResult>): Promise<TResult> {
    return await navigator.locks.request(name, task);
}
