import { readFileSync, statSync } from 'node:fs';

import { validationText } from '@leeward/core/text/validation';
import { InvalidArgumentError } from 'commander';

import { asFailure } from '@/cli/failure';

const MAX_BYTES = 1024 * 1024;

/** A file that cannot be read is a wrong answer like any other: it is asked for again, and earlier answers are kept. */
function readBytes(path: string): Buffer {
    try {
        if (statSync(path).size <= MAX_BYTES) return readFileSync(path);
    } catch (error) {
        throw new InvalidArgumentError(asFailure(error)?.message ?? 'That is not a file’s name.');
    }
    throw new InvalidArgumentError(validationText.en.tooLong);
}

function decode(bytes: Buffer): string | undefined {
    // Notepad's "Unicode" is UTF-16, and starts with this byte.
    const encoding = bytes[0] === 0xff ? 'utf-16le' : 'utf-8';
    try {
        return new TextDecoder(encoding, { fatal: true }).decode(bytes);
    } catch {
        return undefined;
    }
}

export function readTextFile(typed: string): string {
    // A file that is dragged onto a terminal comes in quotes.
    const path = typed.trim().replace(/^(['"])(.*)\1$/, '$2');
    const text = decode(readBytes(path));
    if (text === undefined || /^(%PDF|\{\\rtf|<!doctype|<html)|\0/i.test(text)) {
        throw new InvalidArgumentError('Save that file as plain text, in UTF-8.');
    }
    return text;
}
