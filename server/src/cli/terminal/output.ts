/** Everything that the command prints passes through here. Results go to stdout, and all else to stderr. */

import { type Command } from 'commander';

/** What could move the cursor, start a line or reorder the text around it. */
const CONTROLS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Spells each control code out. The spelling is JSON's, so JSON keeps its meaning. */
export function printable(line: string): string {
    return line.replace(CONTROLS, (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function printableLines(text: string): string {
    return text.split('\n').map(printable).join('\n');
}

export function remark(lines: string[]): void {
    console.error(lines.map(printable).join('\n'));
}

/** A command's result: `data` under --json, and otherwise `lines`. */
export function report(command: Command, data: unknown, lines: string[]): void {
    const { json } = command.optsWithGlobals<{ json?: true }>();
    console.log(json ? printableLines(JSON.stringify(data, null, 2)) : lines.map(printable).join('\n'));
}
