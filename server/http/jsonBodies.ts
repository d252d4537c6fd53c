import type { FastifyRequest } from 'fastify';

import { tooLarge } from './refusal';
import type { Api } from '../context';

// Millions of empty lists fit in a body, and would take thirty times its size once parsed. This many
// allows for 500 entries whose texts are nothing but brackets.
const MOST_BRACKETS = 1_600_000;

function hasTooManyBrackets(text: string): boolean {
    let count = 0;
    for (const bracket of text.length > MOST_BRACKETS ? '[{' : '') {
        for (let at = text.indexOf(bracket); at >= 0; at = text.indexOf(bracket, at + 1)) {
            if (++count > MOST_BRACKETS) return true;
        }
    }
    return false;
}

/** Makes JSON the only kind of body. `beforeParsing` can hold a call back or refuse it, knowing its `bodyBytes`. */
export function acceptJson(api: Api, beforeParsing?: (request: FastifyRequest) => Promise<void>): void {
    const parse = api.getDefaultJsonParser('error', 'ignore');
    api.removeAllContentTypeParsers();
    api.addContentTypeParser(
        'application/json',
        { parseAs: 'string' },
        async (request: FastifyRequest, text: string) => {
            // Many clients name JSON as the type of a call that has no body.
            if (text === '') return undefined;
            request.bodyBytes = Buffer.byteLength(text);
            await beforeParsing?.(request);
            if (hasTooManyBrackets(text)) throw tooLarge();
            return new Promise((resolve, reject) =>
                parse(request, text, (error, body) => (error ? reject(error) : resolve(body))),
            );
        },
    );
}
