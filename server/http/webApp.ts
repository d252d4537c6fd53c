import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';

import type { Api } from '../context';

const POLICY = [
    "default-src 'self'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob: data:",
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
].join('; ');

// Expo names bundles and assets by their content, as in entry-<hash>.js and icon.<hash>@2x.png.
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export function hasWebApp(folder: string | undefined): folder is string {
    return folder !== undefined && existsSync(path.join(folder, 'index.html'));
}

/** Serves the built web app under /app. */
export function serveWebApp(app: Api, folder: string): void {
    // The service worker's scope needs the closing slash.
    for (const url of ['/', '/app'])
        app.get(url, { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
    app.register(
        async (web) => {
            web.addHook('onRequest', async (_request, reply) => {
                reply.headers({ 'content-security-policy': POLICY, 'referrer-policy': 'no-referrer' });
            });
            await web.register(fastifyStatic, {
                root: path.resolve(folder),
                cacheControl: false,
                setHeaders: (response, file) => {
                    const lasting = HASHED_NAME.test(path.basename(file));
                    response.setHeader('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
                },
            });
            // A screen's address has no file of its own. A missing file stays a 404, so that no page is cached as a script.
            web.setNotFoundHandler((request, reply) => {
                const isScreen = ['GET', 'HEAD'].includes(request.method) && !path.extname(request.url.split('?')[0]);
                if (isScreen) return reply.code(200).sendFile('index.html');
                return reply.code(404).send({ code: 'not_found', message: 'There is no such file.' });
            });
        },
        { prefix: '/app' },
    );
}
