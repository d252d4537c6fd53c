import type { View } from 'react-native';
import type Svg from 'react-native-svg';

export const PICTURES_ARE_DOWNLOADED: boolean = false;

/** A drawing that is on the screen, in its frame, as a PNG at the screen's own resolution. */
export async function pngOf(drawing: Svg, _frame: View): Promise<Uint8Array<ArrayBuffer>> {
    // Given a size, Android scales the drawing to it and iOS does not, so none is given.
    const base64 = await new Promise<string | undefined>((resolve) => drawing.toDataURL(resolve));
    if (!base64) throw new Error('The picture could not be drawn.');
    return Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
}
