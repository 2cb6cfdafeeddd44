import { createInterface, type Interface } from 'node:readline';

import { type Command, InvalidArgumentError, Option } from 'commander';

import { Failure } from '@/cli/failure';

import { printable, remark } from './output';

/** One for all questions, so that answers which are pasted or piped in together are not lost between them. */
let dialogue: { terminal: Interface; answers: AsyncIterator<string, undefined> } | undefined;

function openDialogue(): NonNullable<typeof dialogue> {
    const terminal = createInterface({ input: process.stdin, output: process.stderr });
    terminal.once('SIGINT', () => process.kill(process.pid, 'SIGINT'));
    return { terminal, answers: terminal[Symbol.asyncIterator]() };
}

export function stopAsking(): void {
    dialogue?.terminal.close();
}

/** Asks until `read` takes the answer. `flag` is what gives that answer where no one is there to be asked. */
export async function ask<TValue>(question: string, flag: string, read: (answer: string) => TValue): Promise<TValue> {
    const { terminal, answers } = (dialogue ??= openDialogue());
    terminal.setPrompt(`${printable(question)} `);
    if (!process.stdin.readableEnded) terminal.prompt();
    const { value: answer } = await answers.next();
    if (!process.stdin.isTTY) remark([]);
    if (answer === undefined) throw new Failure('misused', `No answer came, so nothing was done. Add ${flag}.`);

    try {
        return read(answer);
    } catch (error) {
        if (!(error instanceof InvalidArgumentError)) throw error;
        remark([error.message]);
        return ask(question, flag, read);
    }
}

export function askWhether(question: string, flag: string): Promise<boolean> {
    return ask(`${question} [y/N]`, flag, (answer) => /^y(es)?$/i.test(answer.trim()));
}

export const yesOption = new Option('-y, --yes', 'Go ahead without asking');

/** Says what is about to happen, and stops the command unless the operator agrees, now or with `yesOption`. */
export async function agreeOn(command: Command, plan: string[]): Promise<void> {
    remark(plan);
    if (command.getOptionValue('yes') || (await askWhether('Go ahead?', '--yes'))) return;
    throw new Failure('failed', 'Nothing was done.', 'declined');
}
