import sharp from 'sharp';

/** Allows for the PNG palette. */
const MAX_CHANNEL_DIFFERENCE = 6;

/** Returns the fraction of the pixels of `png` that have the colour `#RRGGBB`. */
export async function measureColorFraction(png: Buffer, color: string) {
  const channels = Buffer.from(color.slice(1), 'hex');
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += channels.length) {
    const isMatch = channels.every(
      (value, index) => Math.abs(value - pixels[offset + index]) <= MAX_CHANNEL_DIFFERENCE
    );
    if (isMatch) matchCount++;
  }
  return (matchCount * channels.length) / pixels.length;
}
