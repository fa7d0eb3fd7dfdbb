/** One OpenRally child of a row's `extensions`. `name` has no prefix, and values are metric. */
export interface OpenRallyElement {
  name: string;
  text: string;
  attributes: Record<string, string>;
}

/** The validation radius of each waypoint type when the element has no `clear` attribute. */
export const DEFAULT_RADIUS_M_BY_WAYPOINT_TYPE: ReadonlyMap<string, number> = new Map([
  ['wpv', 200],
  ['wpe', 90],
  ['wpm', 90],
  ['wpn', 200],
  ['wps', 30],
  ['wpc', 300],
  ['wpp', 20],
  ['checkpoint', 90],
]);

/** The GPX `type` of a row whose waypoint is not mandatory. OpenRally has no element for that. */
export const OPTIONAL_WAYPOINT_TYPE = 'optional waypoint';

export function isWaypointElement({ name }: OpenRallyElement): boolean {
  return DEFAULT_RADIUS_M_BY_WAYPOINT_TYPE.has(name);
}

export function findOpenRallyElement(
  elements: readonly OpenRallyElement[],
  name: string
): OpenRallyElement | undefined {
  return elements.find((element) => element.name === name);
}
