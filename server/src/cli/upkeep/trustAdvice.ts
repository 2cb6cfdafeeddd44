export function trustAdvice(caFile: string): string {
    return [
        'The certificate comes from an authority that Leeward made for this installation, so browsers warn until you trust it:',
        `  macOS    security add-trusted-cert -k ~/Library/Keychains/login.keychain-db "${caFile}"`,
        `  Windows  certutil -user -addstore Root "${caFile}"`,
        `  Linux    import ${caFile} as an authority in the browser’s certificate settings`,
    ].join('\n');
}
