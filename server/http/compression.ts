import { finished } from 'node:stream/promises';
import { createGzip, type Gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import compress from '@fastify/compress';
import type { FastifyReply } from 'fastify';

import type { Api } from '../context';

const THRESHOLD = 8192;
const ZLIB_OPTIONS = { level: 1, chunkSize: 64 * 1024 };

export type Write = (text: string) => void;

export async function compressReplies(app: Api): Promise<void> {
    await app.register(compress, {
        encodings: ['gzip'],
        threshold: THRESHOLD,
        zlibOptions: ZLIB_OPTIONS,
        globalDecompression: false,
    });
}

/**
 * For a route with `compress: false` whose JSON may be long. Each part is compressed on another thread
 * while the next is produced, so the whole text is never held. Nothing is sent until all is ready, so a
 * fault still gets a proper answer.
 */
export async function sendInParts(reply: FastifyReply, produce: (write: Write) => Promise<void>): Promise<void> {
    const chunks: Buffer[] = [];
    let plain = '';
    let gzip: Gzip | undefined;
    await produce((text) => {
        plain += text;
        if (plain.length < THRESHOLD) return;
        if (negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) {
            gzip ??= createGzip(ZLIB_OPTIONS).on('data', (chunk) => chunks.push(chunk));
            gzip.write(plain);
        } else chunks.push(Buffer.from(plain));
        plain = '';
    });

    reply.type('application/json; charset=utf-8');
    if (!gzip) return reply.send(chunks.length > 0 ? Buffer.concat([...chunks, Buffer.from(plain)]) : plain);
    await finished(gzip.end(plain));
    return reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' }).send(Buffer.concat(chunks));
}
