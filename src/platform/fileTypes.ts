export interface PickedFile {
    name: string;
    /** Null when the file was over the size limit, and so was never read. */
    bytes: Uint8Array | null;
}

export const FILE_FORMATS = {
    csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
    json: { mimeType: 'application/json', UTI: 'public.json' },
    png: { mimeType: 'image/png', UTI: 'public.png' },
} as const;

export interface TextFile {
    /** With its extension, such as `practice-log.csv`. */
    name: string;
    format: 'csv' | 'json';
    text: string;
}

export interface PictureFile {
    name: string;
    format: 'png';
    bytes: Uint8Array<ArrayBuffer>;
}

export type ShareOutcome = 'shared' | 'copied' | 'dismissed';
