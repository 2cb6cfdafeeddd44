import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** False in a browser. */
export function canAskForOwner(): boolean {
    return true;
}

/** Asks for the face, fingerprint or passcode that opens the phone. `impossible` means that it has none. */
export async function askForOwner(promptMessage: string): Promise<'confirmed' | 'refused' | 'impossible'> {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'impossible';
    return (await authenticateAsync({ promptMessage })).success ? 'confirmed' : 'refused';
}
