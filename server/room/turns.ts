/** Runs each piece of work after the one before it has settled. One that fails holds up no other. */
export function createTurns(): (work: () => Promise<unknown>) => void {
    let last: Promise<unknown> = Promise.resolve();
    return (work) => {
        last = last.then(work).catch(console.warn);
    };
}
