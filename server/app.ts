import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyReply } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Api, Context } from './context';
import type { Database } from './db/database';
import { answerErrors, describeFault, toRefusal } from './http/errors';
import { acceptJson } from './http/jsonBodies';
import { describeApi, PUBLIC } from './http/openApi';
import { createRateLimits } from './http/rateLimits';
import { hasWebApp, serveWebApp } from './http/webApp';
import { limitAccounts } from './limits/accountLoad';
import { guardDiskSpace } from './limits/diskSpace';
import { DEFAULT_ACCOUNT_MEGABYTES, MEGABYTE } from './limits/storage';
import { accountRoutes } from './modules/account/routes';
import { sessionRoutes, signInRoutes } from './modules/auth/routes';
import { requireToken } from './modules/auth/tokens';
import { boardRoutes } from './modules/boards/routes';
import { assignmentRoutes } from './modules/groups/assignmentRoutes';
import { eventRoutes } from './modules/groups/eventRoutes';
import { feedRoutes } from './modules/groups/feedRoutes';
import { groupRoutes } from './modules/groups/routes';
import type { Operator } from './modules/operator/privacyPage';
import { operatorRoutes } from './modules/operator/routes';
import { profileRoutes } from './modules/profile/routes';
import { syncRoutes } from './modules/sync/routes';

const BODY_LIMIT = 64 * 1024;

const SIGNED_IN_ROUTES = [
    sessionRoutes,
    profileRoutes,
    syncRoutes,
    accountRoutes,
    groupRoutes,
    feedRoutes,
    eventRoutes,
    assignmentRoutes,
    boardRoutes,
];

export interface AppOptions {
    database: Database;
    /** The built web app. Without it, the API is served alone. */
    webDir?: string;
    now?: () => number;
    /** Multiplies every rate limit; 0 switches them off. */
    rateLimitScale?: number;
    /** The addresses of proxies whose X-Forwarded-For is believed, separated by commas. */
    trustProxy?: string;
    /** How much one account can store. */
    accountBytes?: number;
    operator?: Operator;
    log?: (line: string) => void;
}

/** The whole service, ready to listen. Closing it leaves the database open. */
export async function buildApp(options: AppOptions): Promise<Api> {
    const { database, webDir, now = Date.now, rateLimitScale = 1, trustProxy, log = console.error } = options;
    const context: Context = {
        ...database,
        now,
        limits: createRateLimits(rateLimitScale),
        accountBytes: options.accountBytes ?? DEFAULT_ACCOUNT_MEGABYTES * MEGABYTE,
        report: (where, error) => log(`${new Date(now()).toISOString()} ${where}: ${describeFault(error)}`),
    };

    const app = Fastify({
        bodyLimit: BODY_LIMIT,
        requestTimeout: 300_000,
        trustProxy,
        frameworkErrors: (error, _request, reply: FastifyReply) => {
            const { status, body } = toRefusal(error);
            reply.code(status).send(body);
        },
    }).withTypeProvider<ZodTypeProvider>();
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.addHook('onRequest', async (_request, reply) => {
        reply.header('x-content-type-options', 'nosniff');
    });
    app.decorateRequest('bodyBytes', 0);
    acceptJson(app);
    answerErrors(app, context);

    // Calls carry a bearer token and no cookie, so another origin gains nothing by making them.
    await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
    await app.register(compress, { encodings: ['gzip'], threshold: 8192, globalDecompression: false });
    await describeApi(app);

    app.register(async (api: Api) => {
        api.addHook('onRequest', (_request, reply, done) => {
            reply.header('cache-control', 'no-store');
            done();
        });
        const requireRoom = guardDiskSpace(api, context);
        const summary = 'Whether the database answers, and has room for new data';
        const response = { 200: z.object({ status: z.literal('ok') }) };
        api.get('/health', { schema: { ...PUBLIC, summary, response } }, async () => {
            await context.db.selectFrom('meta').select('name').execute();
            requireRoom();
            return { status: 'ok' as const };
        });
        operatorRoutes(api, options.operator ?? {});
        signInRoutes(api, context);
        api.register(async (signedIn: Api) => {
            requireToken(signedIn, context);
            if (rateLimitScale > 0) limitAccounts(signedIn, rateLimitScale);
            for (const routes of SIGNED_IN_ROUTES) routes(signedIn, context);
        });
    });
    if (hasWebApp(webDir)) serveWebApp(app, webDir);

    await app.ready();
    return app;
}
