/** The device is offline with no copy of it, or the server has a newer version of the app. */
export class ScriptMissing extends Error {}

/** On the web they are a script of their own, which comes from the server or from the app's offline copy. */
export function loadFormats(): Promise<typeof import('@/src/domain/transfer/formats')> {
    return import('@/src/domain/transfer/formats').catch((error: unknown) => {
        throw error instanceof Error && error.name === 'AsyncRequireError' ? new ScriptMissing() : error;
    });
}
