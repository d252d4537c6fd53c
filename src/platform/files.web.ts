import { getDocumentAsync } from 'expo-document-picker';

import { FILE_FORMATS, type PickedFile, type PictureFile, type ShareOutcome, type TextFile } from './fileTypes';

// Safari starts reading a download's address some time after the click.
const DOWNLOAD_GRACE_MS = 30_000;

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (!assets?.[0]?.file) return null;

    const { file, uri } = assets[0];
    URL.revokeObjectURL(uri);
    return { name: file.name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
}

export async function shareFile(_userId: string, { name, format, ...content }: TextFile | PictureFile): Promise<void> {
    const data = 'text' in content ? content.text : content.bytes;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([data], { type: FILE_FORMATS[format].mimeType }));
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
