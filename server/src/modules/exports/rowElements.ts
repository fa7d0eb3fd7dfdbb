import {
  findOpenRallyElement,
  isWaypointElement,
  type OpenRallyElement,
} from '@dustbook/core/openrally';
import type { SpeedZone } from '@dustbook/core/route';
import { getImportedElements, type ExportRow } from './exportRows';
import { conformToSchema } from './keptElements';
import { formatDecimal } from './xmlFragments';

/** Elements that follow the route's current content instead of the imported file. */
const REGENERATED_NAMES = new Set(['dss', 'ass', 'dz', 'fz', 'speed']);

export interface RowContext {
  isStart: boolean;
  isFinish: boolean;
  speedZones: readonly SpeedZone[];
}

export function createValueElement(name: string, text: string | number = ''): OpenRallyElement {
  return { name, text: String(text), attributes: {} };
}

/** Returns the `distance` element in kilometres, to the metre. */
export function createDistanceElement(distanceM: number): OpenRallyElement {
  return createValueElement('distance', formatDecimal(Math.round(distanceM) / 1000));
}

function createMarker(name: string, keptElements: OpenRallyElement[]): OpenRallyElement {
  return { name, text: '', attributes: findOpenRallyElement(keptElements, name)?.attributes ?? {} };
}

function listWaypointElements(
  row: ExportRow,
  keptElements: OpenRallyElement[]
): OpenRallyElement[] {
  const importedElements = keptElements.filter(isWaypointElement);
  // A row without coordinates never had a waypoint. In any other row, the rider has deleted it.
  if (!row.waypoint) return row.note?.position ? [] : importedElements;
  const [element = createValueElement('wpv'), ...otherElements] = importedElements;
  const attributes: Record<string, string> = {
    ...element.attributes,
    name: row.waypoint.name,
    clear: String(row.waypoint.radiusM),
  };
  if (attributes.name === '') delete attributes.name;
  return [{ ...element, attributes }, ...otherElements];
}

function listZoneElements(
  { zoneBoundary, totalDistM }: ExportRow,
  keptElements: OpenRallyElement[],
  speedZones: readonly SpeedZone[]
): OpenRallyElement[] {
  if (zoneBoundary) {
    const { isZoneEnd, limitKmh } = zoneBoundary;
    const endElements = isZoneEnd ? [createMarker('fz', keptElements)] : [];
    if (limitKmh === null) return endElements;
    return [
      ...endElements,
      createMarker('dz', keptElements),
      createValueElement('speed', limitKmh),
    ];
  }
  // An imported `speed` that belongs to no zone is a plain sign, which the app does not use.
  const sign = findOpenRallyElement(keptElements, 'speed');
  if (!sign || findOpenRallyElement(keptElements, 'dz')) return [];
  const isInsideZone = speedZones.some(
    ({ startDistM, endDistM }) => startDistM <= totalDistM && totalDistM <= endDistM
  );
  return isInsideZone ? [] : [sign];
}

/** Returns every OpenRally element of `row` except its images. */
export function listRowElements(row: ExportRow, context: RowContext): OpenRallyElement[] {
  const { note } = row;
  const keptElements = getImportedElements(row).flatMap(conformToSchema);
  const elements = [createDistanceElement(row.printedTotalM)];
  if (note && note.capDeg !== null) elements.push(createValueElement('cap', note.capDeg));
  if (note && note.dangerLevel > 0) elements.push(createValueElement('danger', note.dangerLevel));
  if (context.isStart) elements.push(createMarker('dss', keptElements));
  if (context.isFinish) elements.push(createMarker('ass', keptElements));
  return [
    ...elements,
    ...listWaypointElements(row, keptElements),
    ...listZoneElements(row, keptElements, context.speedZones),
    ...keptElements.filter(
      (element) => !REGENERATED_NAMES.has(element.name) && !isWaypointElement(element)
    ),
  ];
}
