import { getDocumentAsync } from 'expo-document-picker';

import { FILE_FORMATS, type PickedFile, type PictureFile, type ShareOutcome, type TextFile } from './fileTypes';

// Safari starts reading a download's address some time after the click.
const DOWNLOAD_GRACE_MS = 30_000;
const CHARACTERS_AT_ONCE = 1_000_000;

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (!assets?.[0]?.file) return null;

    const { file, uri } = assets[0];
    URL.revokeObjectURL(uri);
    return { name: file.name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
}

/** Encoding a long text in one go would hold the screen. Cuts fall at line ends, so no character is split. */
async function blobsOf(text: string): Promise<Blob[]> {
    const cut = text.indexOf('\n', CHARACTERS_AT_ONCE);
    if (cut < 0) return [new Blob([text])];
    await new Promise((resolve) => setTimeout(resolve));
    return [new Blob([text.slice(0, cut)]), ...(await blobsOf(text.slice(cut)))];
}

export async function shareFile(_userId: string, { name, format, ...content }: TextFile | PictureFile): Promise<void> {
    const parts = 'text' in content ? await blobsOf(content.text) : [content.bytes];
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: FILE_FORMATS[format].mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

/** A download belongs to the browser, so the app holds no copy to clear. */
export async function clearExportFiles(_userId: string): Promise<void> {}

export async function shareText(text: string): Promise<ShareOutcome> {
    if (navigator.share) {
        try {
            await navigator.share({ text });
            return 'shared';
        } catch (error) {
            if (error instanceof Error && error.name === 'AbortError') return 'dismissed';
        }
    }
    await navigator.clipboard.writeText(text);
    return 'copied';
}
