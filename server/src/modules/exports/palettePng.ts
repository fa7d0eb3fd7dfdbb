import { crc32, deflateSync } from 'node:zlib';
import { PRINT_PALETTE } from '@dustbook/core/drawing';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;
const OPAQUE_WHITE = 0xffffffff;
/** A colour is looked up by the upper bits of its channels. */
const CHANNEL_BIT_COUNT = 5;
const DROPPED_BIT_COUNT = 8 - CHANNEL_BIT_COUNT;

/** Returns `color` and the lighter tints of its antialiased edge on white, as RGB triples. */
function listTints(color: string, tintCount: number): number[][] {
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  return Array.from({ length: tintCount }, (_, index) =>
    channels.map((value) => Math.round(value + ((255 - value) * index) / tintCount))
  );
}

/** 16 colours. White has index 0. */
const PALETTE = [
  ...listTints(PRINT_PALETTE.background, 1),
  ...listTints(PRINT_PALETTE.ink, 5),
  ...listTints(PRINT_PALETTE.route, 4),
  ...listTints(PRINT_PALETTE.danger, 3),
  ...listTints(PRINT_PALETTE.water, 3),
];

const cachedPaletteIndexes = new Int8Array(2 ** (3 * CHANNEL_BIT_COUNT)).fill(-1);

function findPaletteIndex(red: number, green: number, blue: number): number {
  const distances = PALETTE.map((color) =>
    Math.hypot(color[0] - red, color[1] - green, color[2] - blue)
  );
  return distances.indexOf(Math.min(...distances));
}

function getPaletteIndex(red: number, green: number, blue: number): number {
  const redLevel = red >> DROPPED_BIT_COUNT;
  const greenLevel = green >> DROPPED_BIT_COUNT;
  const blueLevel = blue >> DROPPED_BIT_COUNT;
  const key = (((redLevel << CHANNEL_BIT_COUNT) | greenLevel) << CHANNEL_BIT_COUNT) | blueLevel;
  if (cachedPaletteIndexes[key] === -1) {
    cachedPaletteIndexes[key] = findPaletteIndex(
      redLevel << DROPPED_BIT_COUNT,
      greenLevel << DROPPED_BIT_COUNT,
      blueLevel << DROPPED_BIT_COUNT
    );
  }
  return cachedPaletteIndexes[key];
}

/** Each scanline is the filter type 0, then two pixels in each byte. */
function buildScanlines(rgba: Uint8Array, width: number, height: number): Uint8Array {
  const pixels = new Uint32Array(rgba.buffer, rgba.byteOffset, width * height);
  const scanlineLength = 1 + Math.ceil(width / 2);
  const scanlines = new Uint8Array(scanlineLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[y * width + x] === OPAQUE_WHITE) continue;
      const offset = 4 * (y * width + x);
      const index = getPaletteIndex(rgba[offset], rgba[offset + 1], rgba[offset + 2]);
      scanlines[y * scanlineLength + 1 + (x >> 1)] |= x % 2 === 0 ? index << BIT_DEPTH : index;
    }
  }
  return scanlines;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...data: Uint8Array[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

/**
 * Encodes opaque pixels that were painted with `PRINT_PALETTE`. sharp accepts no fixed palette, and
 * its search for one takes most of the time of an export.
 */
export function encodePalettePng(rgba: Uint8Array, width: number, height: number): Buffer {
  const format = Uint8Array.of(BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0);
  const scanlines = buildScanlines(rgba, width, height);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', encodeUint32(width), encodeUint32(height), format),
    encodeChunk('PLTE', Uint8Array.from(PALETTE.flat())),
    encodeChunk('IDAT', deflateSync(scanlines)),
    encodeChunk('IEND'),
  ]);
}
