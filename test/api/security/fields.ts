import { z } from 'zod';

type TSchema = z.core.JSONSchema.JSONSchema;

interface IField {
    /** A list is entered at its first item. */
    path: string[];
    schema: TSchema;
}

function walk(schema: TSchema, path: string[]): IField[] {
    const recordKeys = (schema.propertyNames as TSchema | undefined)?.enum ?? [];
    const children = Object.entries({
        ...Object.fromEntries(recordKeys.map((key) => [String(key), schema.additionalProperties])),
        ...schema.properties,
        ...(schema.items && { 0: schema.items }),
    });
    const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
    return [
        { path, schema },
        ...children.flatMap(([key, child]) => walk(child as TSchema, [...path, key])),
        ...choices.flatMap((choice) => walk(choice, path)),
    ];
}

/** Every place in an input where a caller can put something, the whole included. */
export function fieldsOf(input: z.ZodType | undefined): IField[] {
    // An empty registry keeps named schemas in place, where they would otherwise become references.
    const options = { io: 'input', unrepresentable: 'any', metadata: z.registry<{ id?: string }>() } as const;
    return input ? walk(z.toJSONSchema(input, options), []) : [];
}

export function valueAt(whole: unknown, path: string[]): unknown {
    return path.reduce((part, key) => (part as Record<string, unknown> | undefined)?.[key], whole);
}

export function withValueAt(whole: unknown, [key, ...rest]: string[], value: unknown): unknown {
    if (key === undefined) return value;
    return Object.assign(key === '0' ? [] : {}, whole, { [key]: withValueAt(valueAt(whole, [key]), rest, value) });
}
