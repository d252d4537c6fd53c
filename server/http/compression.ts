import compress from '@fastify/compress';

import type { Api } from '../context';

export async function compressReplies(app: Api): Promise<void> {
    await app.register(compress, { encodings: ['gzip'], threshold: 8192, globalDecompression: false });
}
