/** A lock drawn by a page is no lock: the browser's own tools lift it. */
export function canAskForOwner(): boolean {
    return false;
}

export function askForOwner(_promptMessage: string): Promise<'impossible'> {
    return Promise.resolve('impossible');
}
