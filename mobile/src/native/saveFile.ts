import { Directory } from 'expo-file-system';

/** Writes straight into a folder that the user picks, so that no clear copy is left in the app's cache. */
export async function saveFile(name: string, type: string, content: ArrayBuffer): Promise<boolean> {
    // The picker rejects when it is dismissed.
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    folder?.createFile(name, type).write(new Uint8Array(content));
    return folder !== null;
}
