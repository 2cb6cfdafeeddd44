/** Tells which keys of a catalogue the source can ask for. */

import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { globSync } from 'tinyglobby';
import ts from 'typescript';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export function sourceFiles(folders: string[], ignore: string[] = []): string[] {
    const patterns = folders.map((folder) => `${folder}/**/*.{ts,tsx}`);
    return globSync(patterns, { cwd: ROOT, absolute: true, ignore: ['**/*.test.*', ...ignore] });
}

/** `photos.${status}` gives /^photos\.([^.]+)$/. A template that cannot spell a key gives nothing. */
function patternsOf({ head, templateSpans }: ts.TemplateExpression): RegExp[] {
    const parts = [head.text, ...templateSpans.map(({ literal }) => literal.text)];
    if (!/^\w[\w.]*$/.test(parts.join(''))) return [];
    return [new RegExp(`^${parts.map((part) => part.replaceAll('.', '\\.')).join('([^.]+)')}$`)];
}

/** `t('app.unsaved', { returnObjects: true })` takes a whole group. */
function groupsOf({ arguments: [key, options] }: ts.CallExpression): string[] {
    if (!key || !options || !ts.isStringLiteral(key) || !ts.isObjectLiteralExpression(options)) return [];
    const isWhole = options.properties.some(
        ({ name }) => name && ts.isIdentifier(name) && name.text === 'returnObjects',
    );
    return isWhole ? [key.text] : [];
}

/** A key is used if the source spells it, or if it fits a template whose gaps take words that the source knows. */
export function unusedKeys(keys: string[], files: string[]): string[] {
    const strings = new Set<string>();
    const names = new Set<string>();
    const patterns: RegExp[] = [];
    const groups: string[] = [];

    const visit = (node: ts.Node): void => {
        if (ts.isStringLiteralLike(node) || ts.isNumericLiteral(node)) strings.add(node.text);
        if (ts.isObjectLiteralElementLike(node) && node.name && ts.isIdentifier(node.name)) names.add(node.name.text);
        if (ts.isTemplateExpression(node)) patterns.push(...patternsOf(node));
        if (ts.isCallExpression(node)) groups.push(...groupsOf(node));
        node.forEachChild(visit);
    };
    for (const file of files) visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest));

    const isKnown = (word: string): boolean => strings.has(word) || names.has(word);
    const isUsed = (key: string): boolean =>
        strings.has(key) ||
        groups.some((group) => key.startsWith(`${group}.`)) ||
        patterns.some((pattern) => pattern.exec(key)?.slice(1).every(isKnown));
    return keys.filter((key) => !isUsed(key.replace(/_(zero|one|other)$/, '')));
}
