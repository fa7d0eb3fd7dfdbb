import { MAX_FILE_WAYPOINT_COUNT, MAX_PLACE_NOTE_LENGTH } from '@dustbook/core/limits';
import type { TrackPoint } from '@dustbook/core/track';
import type { FileWaypoint } from './fileContent';
import { FileError } from './fileError';
import { readOpenRallyRow, readUnitsName, type OpenRallyRow } from './openrally/rows';
import { parseNumber, parsePosition, parseTimestamp, shortenName, shortenText } from './values';
import { splitIntoChunks } from './xml/chunks';
import { getChildText, parseChunk, type XmlElement } from './xml/elements';

const LINE_POINT_NAMES = new Set(['trkpt', 'rtept', 'rpt']);
const SHAPING_POINT_CONTAINER_NAMES = new Set(['rtept', 'extensions', 'RoutePointExtension']);

/** A `trk` or a `rte`. */
export interface GpxLine {
  name: string;
  segments: TrackPoint[][];
  invalidPointCount: number;
}

/** What a file says, in document order and before any clean-up. Missing names are empty. */
export interface GpxDocument {
  name: string;
  tracks: GpxLine[];
  routes: GpxLine[];
  waypoints: FileWaypoint[];
  invalidWaypointCount: number;
  rows: OpenRallyRow[];
  unitsName: string;
}

function addPoint(line: GpxLine, element: XmlElement): void {
  const position = parsePosition(element.attributes);
  if (!position) {
    line.invalidPointCount++;
    return;
  }
  line.segments[line.segments.length - 1].push({
    lat: position.lat,
    lon: position.lon,
    ele: parseNumber(getChildText(element, 'ele')),
    t: parseTimestamp(getChildText(element, 'time')),
  });
}

/** Garmin stores the road between two route points as `rpt` elements inside the first of them. */
function addShapingPoints(line: GpxLine, element: XmlElement): void {
  if (element.name === 'rpt') addPoint(line, element);
  if (!SHAPING_POINT_CONTAINER_NAMES.has(element.name)) return;
  for (const child of element.children) addShapingPoints(line, child);
}

/** `container` is a `trk`, `trkseg` or `rte`. */
function addPoints(line: GpxLine, container: XmlElement): void {
  // A point whose tag is damaged remains as text or under another name.
  line.invalidPointCount += container.text.split('lat=').length - 1;
  for (const child of container.children) {
    if (child.name === 'trkseg') {
      if (!child.isContinuation) line.segments.push([]);
      addPoints(line, child);
    } else if (LINE_POINT_NAMES.has(child.name)) {
      if (!child.isContinuation) addPoint(line, child);
      if (child.name === 'rtept') addShapingPoints(line, child);
    } else if ('lat' in child.attributes) {
      line.invalidPointCount++;
    }
  }
}

function addLine(lines: GpxLine[], element: XmlElement): void {
  if (!element.isContinuation) lines.push({ name: '', segments: [[]], invalidPointCount: 0 });
  const line = lines[lines.length - 1];
  line.name ||= shortenName(getChildText(element, 'name'));
  addPoints(line, element);
}

function addWaypoint(document: GpxDocument, root: XmlElement, element: XmlElement): void {
  const position = parsePosition(element.attributes);
  const description = getChildText(element, 'desc') || getChildText(element, 'cmt');
  const row = readOpenRallyRow(root, element, { position, description });
  if (row) {
    document.rows.push(row);
  } else if (position) {
    const name = shortenName(getChildText(element, 'name'));
    const note = shortenText(description, MAX_PLACE_NOTE_LENGTH);
    document.waypoints.push({ ...position, name, note });
  } else {
    document.invalidWaypointCount++;
  }
  if (document.rows.length + document.waypoints.length > MAX_FILE_WAYPOINT_COUNT) {
    throw new FileError(
      'too_many_waypoints',
      `The file has more than ${MAX_FILE_WAYPOINT_COUNT} <wpt> elements`
    );
  }
}

function addChunkContent(document: GpxDocument, root: XmlElement): void {
  for (const child of root.children) {
    if (child.name === 'trk') addLine(document.tracks, child);
    if (child.name === 'rte') addLine(document.routes, child);
    if (child.name === 'wpt') addWaypoint(document, root, child);
    // GPX 1.0 has the name directly under the root.
    if (child.name === 'name') document.name ||= shortenName(child.text);
    if (child.name === 'metadata') {
      document.name ||= shortenName(getChildText(child, 'name'));
      document.unitsName ||= readUnitsName(root, child);
    }
  }
}

/** Yields the fraction of `text` that has been read, after each chunk. */
export function* parseGpxDocument(text: string): Generator<number, GpxDocument> {
  const document: GpxDocument = {
    name: '',
    tracks: [],
    routes: [],
    waypoints: [],
    invalidWaypointCount: 0,
    rows: [],
    unitsName: '',
  };
  for (const chunk of splitIntoChunks(text)) {
    addChunkContent(document, parseChunk(chunk));
    yield chunk.progress;
  }
  return document;
}
