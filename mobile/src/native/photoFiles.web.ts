export async function formPartOf(uri: string): Promise<Blob> {
    return (await fetch(uri)).blob();
}

export function discardPhoto(uri: string): void {
    URL.revokeObjectURL(uri);
}
