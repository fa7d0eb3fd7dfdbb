import { PRINT_PALETTE } from '@dustbook/core/drawing';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { encodePalettePng } from './palettePng';

/** Encodes one scanline of `#RRGGBB` colours, and returns the colours that sharp decodes. */
async function encodeAndDecode(colors: string[]) {
  const rgba = Buffer.from(colors.map((color) => `${color.slice(1)}FF`).join(''), 'hex');
  const png = encodePalettePng(Uint8Array.from(rgba), colors.length, 1);
  const rgb = await sharp(png).raw().toBuffer();
  return colors.map(
    (_, index) => `#${rgb.toString('hex', 3 * index, 3 * index + 3).toUpperCase()}`
  );
}

describe('encodePalettePng', () => {
  it('keeps every print colour exactly', async () => {
    const colors = Object.values(PRINT_PALETTE);

    expect(await encodeAndDecode(colors)).toEqual(colors);
  });

  it('replaces the grey of an edge with the nearest grey', async () => {
    expect(await encodeAndDecode(['#707070', '#FAFAFA'])).toEqual(['#666666', '#FFFFFF']);
  });
});
