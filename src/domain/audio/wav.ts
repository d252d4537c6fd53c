const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** The sample value of a signal at 1.0. */
export const FULL_SCALE = 32767;

/** A mono, 16-bit PCM WAV file. */
export function encodeWav(samples: Int16Array, sampleRate: number): Uint8Array {
    const bytes = new Uint8Array(HEADER_BYTES + samples.byteLength);
    const header = new DataView(bytes.buffer);
    const ascii = new TextEncoder();
    bytes.set(ascii.encode('RIFF'), 0);
    header.setUint32(4, bytes.length - 8, true);
    bytes.set(ascii.encode('WAVEfmt '), 8);
    header.setUint32(16, 16, true); // size of the format chunk
    header.setUint16(20, 1, true); // PCM
    header.setUint16(22, 1, true); // channels
    header.setUint32(24, sampleRate, true);
    header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
    header.setUint16(32, BYTES_PER_SAMPLE, true);
    header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
    bytes.set(ascii.encode('data'), 36);
    header.setUint32(40, samples.byteLength, true);
    // One block copy: every platform that the app runs on is little-endian, as WAV is.
    new Int16Array(bytes.buffer, HEADER_BYTES).set(samples);
    return bytes;
}
