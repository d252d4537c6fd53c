/** `undetermined`: not allowed yet, and the system would still show its prompt. */
export type NotifierPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** Alerts that the device itself raises. No push service is involved. */
export interface Notifier {
    /**
     * Shows `text` at the instant `at`, and answers the id that cancels it.
     * Answers null where that instant is all but here, or notifications are not allowed. It never prompts.
     */
    schedule(at: number, text: string): Promise<string | null>;
    cancel(id: string): Promise<void>;
    /** Also takes down alerts that are already showing, which on a shared device belong to the last account. */
    cancelAll(): Promise<void>;
    permission(): Promise<NotifierPermission>;
    /** Shows the system's prompt, if the system still allows one. */
    requestPermission(): Promise<NotifierPermission>;
}
