import { formatByteSize } from './byteSize';

it.each([
  [0, '0 MB'],
  [900, '0.1 MB'],
  [8_440_000, '8.4 MB'],
  [126_400_000, '126 MB'],
  [999_600_000, '1.0 GB'],
  [1_340_000_000, '1.3 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatByteSize(sizeBytes)).toBe(expectedText);
});
