import type { Position } from '@dustbook/core/geometry';
import { MAX_NOTE_TEXT_LENGTH } from '@dustbook/core/limits';
import { OPTIONAL_WAYPOINT_TYPE, type OpenRallyElement } from '@dustbook/core/openrally';
import { shortenName, shortenText } from '../values';
import { findChild, getChildText, serializeElement, type XmlElement } from '../xml/elements';
import { convertToImageUrl } from './images';

const NAMESPACE_PATTERN = /openrally\.org\/xmlschemas\//i;
const IMAGE_NAMES = ['tulip', 'notes'];

/** Elements of versions before 1.0, with their replacements. */
const LEGACY_ELEMENTS = new Map<string, Partial<OpenRallyElement>>([
  ['onedanger', { name: 'danger', text: '1' }],
  ['twodanger', { name: 'danger', text: '2' }],
  ['threedanger', { name: 'danger', text: '3' }],
  ['startspecialstage', { name: 'dss' }],
  ['finishspecialstage', { name: 'ass' }],
  ['endofzone', { name: 'fz' }],
  ['waypointeclipse', { name: 'wpe' }],
  ['waypointsafety', { name: 'wps' }],
  ['waypointmasked', { name: 'wpm' }],
  ['stopcontrol', { name: 'stop' }],
  ['resettozero', { name: 'reset' }],
]);

/** A `wpt` with OpenRally extensions. */
export interface OpenRallyRow {
  position: Position | null;
  text: string;
  isWaypointOptional: boolean;
  tulipImage: string | null;
  descriptionImage: string | null;
  skippedImageCount: number;
  /** Every OpenRally element except the images. */
  elements: OpenRallyElement[];
}

/** `scopes` lists the element and its ancestors, innermost first. */
function isInOpenRallyNamespace(scopes: XmlElement[]): boolean {
  const { name, qualifiedName } = scopes[0];
  const prefix = qualifiedName.slice(0, -name.length - 1);
  const declaration = prefix ? `xmlns:${prefix}` : 'xmlns';
  const namespace = scopes.find((scope) => declaration in scope.attributes)?.attributes[
    declaration
  ];
  return namespace === undefined ? prefix === 'openrally' : NAMESPACE_PATTERN.test(namespace);
}

function listOpenRallyChildren(root: XmlElement, parent: XmlElement): XmlElement[] {
  return parent.children
    .filter((child) => child.name === 'extensions')
    .flatMap((extensions) =>
      extensions.children.filter((child) =>
        isInOpenRallyNamespace([child, extensions, parent, root])
      )
    );
}

function convertElement({ name, text, attributes }: XmlElement): OpenRallyElement {
  const attributeEntries = Object.entries(attributes)
    .filter(([key]) => !key.startsWith('xmlns'))
    .map(([key, value]) => [shortenName(key), shortenName(value)]);
  return {
    name: shortenName(name),
    text: shortenText(text, MAX_NOTE_TEXT_LENGTH),
    attributes: Object.fromEntries(attributeEntries),
    ...LEGACY_ELEMENTS.get(name),
  };
}

function getImageSource(element: XmlElement | undefined): string {
  if (!element) return '';
  const inlineSvg = findChild(element, 'svg');
  if (inlineSvg) return serializeElement(inlineSvg);
  return element.text.trim() || (element.attributes.href ?? '');
}

/** Returns an empty string when `metadata` names no units. */
export function readUnitsName(root: XmlElement, metadata: XmlElement): string {
  return listOpenRallyChildren(root, metadata).find(({ name }) => name === 'units')?.text ?? '';
}

/** Returns null when `waypoint` has no OpenRally extensions. */
export function readOpenRallyRow(
  root: XmlElement,
  waypoint: XmlElement,
  { position, description }: { position: Position | null; description: string }
): OpenRallyRow | null {
  const children = listOpenRallyChildren(root, waypoint);
  if (children.length === 0) return null;
  const sources = IMAGE_NAMES.map((imageName) =>
    getImageSource(children.find(({ name }) => name === imageName))
  );
  const images = sources.map(convertToImageUrl);
  return {
    position,
    text: shortenText(description, MAX_NOTE_TEXT_LENGTH),
    isWaypointOptional: getChildText(waypoint, 'type') === OPTIONAL_WAYPOINT_TYPE,
    tulipImage: images[0],
    descriptionImage: images[1],
    skippedImageCount: sources.filter((source, index) => source && !images[index]).length,
    elements: children.filter(({ name }) => !IMAGE_NAMES.includes(name)).map(convertElement),
  };
}
