/** A browser asks when the room opens the camera, and the room reports a refusal. */
export const askForCallPermissions = (): Promise<boolean> => Promise.resolve(true);

export async function hasCallPermissions(): Promise<boolean> {
    const names = ['camera', 'microphone'] as const;
    const answers = await Promise.all(names.map((name) => navigator.permissions.query({ name })));
    return answers.every(({ state }) => state === 'granted');
}
