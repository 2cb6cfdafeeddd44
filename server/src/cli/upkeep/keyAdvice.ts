export function keyAdvice(masterKeyFile: string): string[] {
    return [
        `The master key is the one line in ${masterKeyFile} on the server.`,
        'Without it, neither the database nor a backup can ever be read.',
        'Keep a copy off that machine and apart from the backups, such as in the clinic’s password manager.',
    ];
}
