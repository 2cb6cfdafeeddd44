/** The rules are loaded with the first message, as compiling them would slow the app's start. */
export async function statesCrisis(text: string): Promise<boolean> {
    const { hasPlainStatement } = await import('@leeward/core/assistant/crisis/statements');
    return hasPlainStatement(text);
}
