import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { FILE_FORMATS, type PickedFile, type PictureFile, type ShareOutcome, type TextFile } from './fileTypes';

function exportFolder(userId: string): Directory {
    return new Directory(Paths.cache, 'exports', userId);
}

/** Resolves to null when the user closes the picker. */
export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
    // iOS lends the original only to the picker. Android lends it to the app, and Expo Go there may not read a copy.
    const copied = Platform.OS === 'ios';
    // Android's providers give CSV files many different types, and a filter would grey some of them out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: copied });
    if (!assets) return null;

    const [{ name, uri }] = assets;
    const file = new File(uri);
    try {
        // A provider that does not know a file's size gives 0.
        const bytes = file.size > maxBytes ? null : await file.bytes();
        return { name, bytes: bytes && bytes.length <= maxBytes ? bytes : null };
    } finally {
        if (copied && file.exists) file.delete();
    }
}

/** The file stays cached until `clearExportFiles`, as the receiving app may read it after the sheet has closed. */
export async function shareFile(userId: string, { name, format, ...content }: TextFile | PictureFile): Promise<void> {
    const folder = exportFolder(userId);
    folder.create({ intermediates: true, idempotent: true });
    const file = new File(folder, name);
    file.create({ overwrite: true });
    // As bytes, so that no native string conversion can drop the byte-order mark that Excel needs.
    file.write('text' in content ? new TextEncoder().encode(content.text) : content.bytes);
    await shareAsync(file.uri, FILE_FORMATS[format]);
}

export async function clearExportFiles(userId: string): Promise<void> {
    const folder = exportFolder(userId);
    if (folder.exists) folder.delete();
}

export async function shareText(text: string): Promise<ShareOutcome> {
    const { action } = await Share.share({ message: text });
    return action === 'dismissedAction' ? 'dismissed' : 'shared';
}
