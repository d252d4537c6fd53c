import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { version } from '@/package.json';

import type { Api } from '../context';

const errorSchema = z
    .looseObject({ code: z.string(), message: z.string(), field: z.string().optional() })
    .describe('A refusal.');

export const NO_CONTENT = { 204: z.undefined().describe('Done.') };

/** Spread into the schema of a route that needs no token. */
export const PUBLIC = { security: [] };

export async function describeApi(app: Api): Promise<void> {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Drum Practice Log', version },
            components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
            security: [{ token: [] }],
        },
        transform: (route) => {
            const response = { ...(route.schema?.response as object | undefined), default: errorSchema };
            return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
        },
    });
    app.get('/openapi.json', { schema: { ...PUBLIC, summary: 'This description' } }, async () => app.swagger());
}
