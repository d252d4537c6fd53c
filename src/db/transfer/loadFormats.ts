import { Unreachable } from '@/src/api/errors';

/** On the web they are a script of their own, which comes from the server or from the app's offline copy. */
export function loadFormats(): Promise<typeof import('@/src/domain/transfer/formats')> {
    return import('@/src/domain/transfer/formats').catch((error: unknown) => {
        throw error instanceof Error && error.name === 'AsyncRequireError' ? new Unreachable() : error;
    });
}
