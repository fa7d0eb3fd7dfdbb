const EXTENSIONS = { gpx: '.gpx', openrally: '.openrally.gpx', pdf: '.pdf' };
const KNOWN_EXTENSION = /(\.openrally)?\.gpx$|\.pdf$/i;
/** File systems reserve most of these. Android also refuses `[`, `]` and `^` in a file URI. */
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cs}/\\:*?"<>|[\]^]/gu;
/** At four UTF-8 bytes each, they fit in 255 bytes together with the longest extension. */
const MAX_CODE_POINT_COUNT = 60;
const FALLBACK_BASE_NAME = 'Dustbook';

export type FileKind = keyof typeof EXTENSIONS;

/** Returns `name` as one visible path segment that ends in the extension of `kind`. */
export function buildFileName(name: string, kind: FileKind): string {
  const safeName = name
    .replace(KNOWN_EXTENSION, '')
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/^[.\s]+/, '');
  const baseName = [...safeName].slice(0, MAX_CODE_POINT_COUNT).join('').trim();
  return (baseName || FALLBACK_BASE_NAME) + EXTENSIONS[kind];
}
