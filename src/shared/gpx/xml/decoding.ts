import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import sniffEncoding from 'html-encoding-sniffer';
import { FileError } from '../fileError';

/** Hermes has no native decoder, so one call on a whole file would block the screen. */
const SLICE_SIZE_BYTES = 256 * 1024;

/** Returns the text of `bytes`. Yields 0 after each slice, since no content has been read yet. */
export function* decodeXml(bytes: Uint8Array): Generator<number, string> {
  const encoding = sniffEncoding(bytes, { xml: true });
  const slices: string[] = [];
  try {
    const decoder = new TextDecoder(encoding);
    for (let offset = 0; offset < bytes.length; offset += SLICE_SIZE_BYTES) {
      const endOffset = offset + SLICE_SIZE_BYTES;
      const stream = endOffset < bytes.length;
      slices.push(decoder.decode(bytes.subarray(offset, endOffset), { stream }));
      yield 0;
    }
  } catch (error) {
    throw new FileError('unsupported_encoding', `Cannot decode encoding=${encoding}: ${error}`);
  }
  return slices.join('');
}
