import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { refusalSchema } from '@leeward/core/api/refusals';
import { IDEMPOTENCY_HEADER, type IRoute } from '@leeward/core/api/route';
import { routes } from '@leeward/core/api/routes';
import { z } from 'zod';

import { type TReplyTo } from '@/platform/http/call';

type TContent = Record<string, { schema: z.ZodType }>;

const idempotencyHeader = z.object({ [IDEMPOTENCY_HEADER]: z.string().optional() });

function contentOf(json: z.ZodType | undefined, otherType?: string): TContent | undefined {
    if (json) return { 'application/json': { schema: json } };
    return otherType ? { [otherType]: { schema: z.unknown() } } : undefined;
}

function describeRoute(operationId: string, route: IRoute): RouteConfig {
    const body = contentOf(route.body, route.consumes);
    return {
        operationId,
        method: route.method,
        path: route.path.replace(/:(\w+)/g, '{$1}'),
        summary: route.summary,
        security: route.roles === 'anyone' ? [] : route.roles.map((role) => ({ bearer: [role] })),
        request: {
            params: route.params,
            query: route.query,
            headers: route.idempotent && idempotencyHeader,
            body: body && { content: body },
        },
        responses: {
            [route.status ?? 200]: { description: 'Done', content: contentOf(route.reply, route.produces) },
            default: { description: 'Refused', content: contentOf(refusalSchema) },
        },
    };
}

function describeApi(): TReplyTo<'getOpenApi'> {
    const registry = new OpenAPIRegistry();
    registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
    for (const [name, route] of Object.entries<IRoute>(routes)) registry.registerPath(describeRoute(name, route));
    const generator = new OpenApiGeneratorV31(registry.definitions);
    return { ...generator.generateDocument({ openapi: '3.1.0', info: { title: 'Leeward', version: '1' } }) };
}

let description: TReplyTo<'getOpenApi'> | undefined;

export function getOpenApi(): TReplyTo<'getOpenApi'> {
    return (description ??= describeApi());
}
