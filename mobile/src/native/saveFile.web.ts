export function saveFile(name: string, type: string, content: ArrayBuffer): Promise<boolean> {
    const href = URL.createObjectURL(new Blob([content], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve(true);
}
