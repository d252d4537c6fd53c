import type { FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import type { Api, Context } from '../context';
import { invalid, Refusal, storageFull, tooLarge } from './refusal';
import { errorCode, isDiskFull, isUnavailable } from '../db/faults';

const refusal = (status: number, code: string, message: string): Refusal => new Refusal(status, { code, message });

/** Messages are our own throughout, since a parser's or a database's may quote what was sent. */
export function toRefusal(error: FastifyError): Refusal {
    if (error instanceof Refusal) return error;
    if (hasZodFastifySchemaValidationErrors(error)) {
        const [{ instancePath, message }] = error.validation;
        return invalid(instancePath.split('/')[1] ?? '', message ?? 'This is not valid.');
    }
    const status = error.statusCode ?? 500;
    if (status === 413) return tooLarge();
    if (status === 415) return refusal(415, 'not_json', 'Send the body as application/json.');
    if (status < 500) return refusal(status, 'bad_request', 'This request could not be read.');
    if (isDiskFull(error)) return storageFull();
    if (isUnavailable(error)) return refusal(503, 'unavailable', 'The server is busy. Try again soon.');
    return refusal(500, 'server_error', 'Something went wrong on the server. Try again soon.');
}

/** The kind of fault and where it arose. Its message is left out, as it may hold a name or a note. */
export function describeFault(error: unknown): string {
    const { name, message = '', stack = '' } = Object(error) as Partial<Error>;
    const frames = stack.slice(stack.indexOf(message) + message.length).match(/^ +at .*$/gm) ?? [];
    return [`${name} ${errorCode(error)}`.trim(), ...frames].join('\n');
}

export function answerErrors(app: Api, { report }: Context): void {
    app.setErrorHandler((error: FastifyError, request, reply) => {
        const { status, body, headers } = toRefusal(error);
        // A client that hangs up cuts short the stream of its reply, which is no fault of the server's.
        const hungUp = errorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE' && request.socket.destroyed;
        if (status >= 500 && !hungUp && !(error instanceof Refusal))
            report(`${request.method} ${request.routeOptions.url}`, error);
        return reply.code(status).headers(headers).send(body);
    });
    app.setNotFoundHandler((_request, reply) =>
        reply.code(404).send({ code: 'not_found', message: 'There is nothing at this address.' }),
    );
}
