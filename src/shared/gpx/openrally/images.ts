import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

const DATA_URL_HEADER = /^data:[^,]{0,100};base64,/i;
/** Programs mislabel their images, so the type comes from the first bytes. */
const IMAGE_TYPES_BY_BASE64_PREFIX = [
  ['iVBORw0KGg', 'png'],
  ['/9j/', 'jpeg'],
  ['R0lGOD', 'gif'],
  ['UklGR', 'webp'],
];
const WRAPPED_BITMAP =
  /^<svg[^<>]*>\s*<(?:img|image)\s[^<>]{0,200}?(?:href|src)="(data:[^"]*)"[^<>]*>\s*(?:<\/\w+>\s*){1,2}$/;
const EXTERNAL_ATTRIBUTE =
  /\b(href|src)\s*=\s*(["'])(?!#|data:image\/(?:png|jpe?g|gif|webp);)[^]*?(?:\2|$)/gi;
const EXTERNAL_STYLE = /@import[^;<]*;?|url\((?!\s*(?:["']|&quot;)?(?:#|data:))[^)<]*\)?/gi;

function buildBitmapUrl(base64: string): string | null {
  const type = IMAGE_TYPES_BY_BASE64_PREFIX.find(([prefix]) => base64.startsWith(prefix))?.[1];
  return type && !/[^A-Za-z0-9+/=]/.test(base64) ? `data:image/${type};base64,${base64}` : null;
}

function extractBase64(source: string): string {
  return source.replace(DATA_URL_HEADER, '').replace(/\s+/g, '');
}

/** A standalone SVG image needs its namespace and a size. */
function completeRootTag(rootTag: string): string {
  const namespace = /\sxmlns\s*=/.test(rootTag) ? '' : ' xmlns="http://www.w3.org/2000/svg"';
  const viewBox = /\s(viewBox|width)\s*=/.test(rootTag) ? '' : ' viewBox="0 0 100 100"';
  return rootTag.replace('<svg', `<svg${namespace}${viewBox}`);
}

function buildSvgUrl(markup: string): string | null {
  const rootIndex = markup.indexOf('<svg');
  if (rootIndex === -1) return null;
  const svg = markup.slice(rootIndex).trim();
  const wrappedBitmap = WRAPPED_BITMAP.exec(svg)?.[1];
  if (wrappedBitmap) return buildBitmapUrl(extractBase64(wrappedBitmap));
  const standaloneSvg = svg
    .replace(EXTERNAL_STYLE, 'none ')
    .replace(EXTERNAL_ATTRIBUTE, '$1="#"')
    .replace(/^<svg[^>]*/, completeRootTag);
  return `data:image/svg+xml;base64,${toBase64(utf8fromStringLoose(standaloneSvg))}`;
}

function decodeBase64Text(base64: string): string | null {
  try {
    return utf8toStringLoose(fromBase64(base64));
  } catch {
    return null;
  }
}

/**
 * Converts the content of `tulip` or `notes` to a base64 data URL that refers to no address.
 * Returns null when `source` is not an embedded image.
 */
export function convertToImageUrl(source: string): string | null {
  if (source.includes('<svg')) return buildSvgUrl(source);
  const base64 = extractBase64(source);
  return buildBitmapUrl(base64) ?? buildSvgUrl(decodeBase64Text(base64) ?? '');
}
