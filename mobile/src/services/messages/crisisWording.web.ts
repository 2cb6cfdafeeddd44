import { hasPlainStatement } from '@leeward/core/assistant/crisis/statements';

/** The rules come with the signed-in app: a file of their own could not be fetched once the network has gone. */
export function statesCrisis(text: string): Promise<boolean> {
    return Promise.resolve(hasPlainStatement(text));
}
