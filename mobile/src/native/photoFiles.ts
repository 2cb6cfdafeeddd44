import { File } from 'expo-file-system';

/** React Native streams a form's file from its address, which the web's types do not allow for. */
export function formPartOf(uri: string): Promise<Blob> {
    return Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
}

/** The picker and the resizer each leave a clear copy in the app's cache. */
export function discardPhoto(uri: string): void {
    const file = new File(uri);
    if (file.exists) file.delete();
}
