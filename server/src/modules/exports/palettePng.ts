import { PRINT_PALETTE } from '@dustbook/core/drawing';
import { encode } from 'fast-png';

const BIT_DEPTH = 4;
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

/** Each byte holds the palette indexes of two pixels. */
function buildScanlines(rgba: Uint8Array, width: number, height: number): Uint8Array {
  const pixels = new Uint32Array(rgba.buffer, rgba.byteOffset, width * height);
  const scanlineLength = Math.ceil(width / 2);
  const scanlines = new Uint8Array(scanlineLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[y * width + x] === OPAQUE_WHITE) continue;
      const offset = 4 * (y * width + x);
      const index = getPaletteIndex(rgba[offset], rgba[offset + 1], rgba[offset + 2]);
      scanlines[y * scanlineLength + (x >> 1)] |= x % 2 === 0 ? index << BIT_DEPTH : index;
    }
  }
  return scanlines;
}

/**
 * Encodes opaque pixels that were painted with `PRINT_PALETTE`. sharp accepts no fixed palette, and
 * its search for one takes most of the time of an export.
 */
export function encodePalettePng(rgba: Uint8Array, width: number, height: number): Buffer {
  const data = buildScanlines(rgba, width, height);
  return Buffer.from(
    encode({ width, height, data, depth: BIT_DEPTH, channels: 1, palette: PALETTE })
  );
}
