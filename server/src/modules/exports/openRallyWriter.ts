import { setImmediate } from 'node:timers/promises';
import { measurePath, type MeasuredPath } from '@dustbook/core/geometry';
import {
  findOpenRallyElement,
  OPTIONAL_WAYPOINT_TYPE,
  replaceControlCharacters,
  type OpenRallyElement,
} from '@dustbook/core/openrally';
import { measureLineTurn } from '@dustbook/core/roadbook';
import { isSymbolName } from '@dustbook/core/symbols';
import pLimit from 'p-limit';
import { buildExportRows, getImportedElements, type ExportRow } from './exportRows';
import { writeGpxDocument } from './gpxWriter';
import { createDistanceElement, createValueElement, listRowElements } from './rowElements';
import {
  PAINTER_THREAD_COUNT,
  createRowImageRenderer,
  type RowImageRenderer,
} from './rowImageRenderer';
import type { ExportedRoute } from './schemas';
import { createElement, createPointElement, serializeElements, type XmlNode } from './xmlFragments';

/** Enough to keep the threads busy, and few enough that concurrent exports share them. */
const CONCURRENT_ROW_COUNT = 4 * PAINTER_THREAD_COUNT;
/** How OpenRally writes a row without coordinates. */
const UNKNOWN_POSITION = { lat: 0, lon: 0 };

function getRowText({ note, waypoint, zoneBoundary }: ExportRow): string {
  if (note) return note.text;
  const phrases: string[] = [];
  if (waypoint) phrases.push(`Waypoint ${waypoint.order}`);
  if (zoneBoundary) {
    const { limitKmh } = zoneBoundary;
    phrases.push(limitKmh === null ? 'End of speed zone' : `Speed zone ${limitKmh} km/h`);
  }
  return phrases.join(' · ');
}

/** An imported image is returned as it is, and an unedited imported row gets no new one. */
async function listImageElements(
  row: ExportRow,
  path: MeasuredPath | null,
  renderImage: RowImageRenderer
): Promise<OpenRallyElement[]> {
  const { note } = row;
  let tulipImage = note?.imported?.tulipImage;
  let descriptionImage = note?.imported?.descriptionImage;
  if (!note?.imported || note.edited) {
    const { tulip, dangerLevel, turnAngleDeg } = note ?? {
      tulip: null,
      dangerLevel: 0,
      turnAngleDeg: path ? measureLineTurn(path, row.totalDistM).turnAngleDeg : 0,
    };
    const text = replaceControlCharacters(getRowText(row));
    const symbols = note?.icons.filter(isSymbolName) ?? [];
    [tulipImage, descriptionImage] = await Promise.all([
      tulipImage ?? renderImage({ cell: 'tulip', note: { tulip, dangerLevel, turnAngleDeg } }),
      descriptionImage ?? renderImage({ cell: 'description', text, symbols }),
    ]);
  }
  return [
    ...(tulipImage ? [createValueElement('tulip', tulipImage)] : []),
    ...(descriptionImage ? [createValueElement('notes', descriptionImage)] : []),
  ];
}

function convertToXmlNode({ name, text, attributes }: OpenRallyElement): XmlNode {
  return createElement(`openrally:${name}`, text, attributes);
}

function createRowElement(row: ExportRow, index: number, elements: OpenRallyElement[]): XmlNode {
  const text = getRowText(row);
  return createPointElement('wpt', row.position ?? UNKNOWN_POSITION, [
    createElement('name', String(index + 1)),
    ...(text ? [createElement('desc', text)] : []),
    ...(row.waypoint?.mandatory === false ? [createElement('type', OPTIONAL_WAYPOINT_TYPE)] : []),
    createElement('extensions', elements.map(convertToXmlNode)),
  ]);
}

/** `route.notes` must not be empty. */
export async function writeOpenRally(route: ExportedRoute): Promise<string> {
  const path = route.geometry.length > 1 ? measurePath(route.geometry) : null;
  const rows = buildExportRows(route, path);
  const lastRow = rows[rows.length - 1];
  const startRow =
    rows.find((row) => findOpenRallyElement(getImportedElements(row), 'dss')) ?? rows[0];
  const finishRow =
    rows.findLast((row) => findOpenRallyElement(getImportedElements(row), 'ass')) ?? lastRow;

  const renderImage = createRowImageRenderer();
  const rowFragments = await pLimit(CONCURRENT_ROW_COUNT).map(rows, async (row, index) => {
    await setImmediate();
    const context = {
      isStart: row === startRow,
      isFinish: row === finishRow,
      speedZones: route.speedZones,
    };
    const imageElements = await listImageElements(row, path, renderImage);
    const elements = [...listRowElements(row, context), ...imageElements];
    return serializeElements([createRowElement(row, index, elements)]);
  });
  const metadata = [
    createValueElement('units', 'metric'),
    createDistanceElement(path?.lengthM ?? lastRow.totalDistM),
  ];
  return writeGpxDocument(route, rowFragments.join(''), metadata.map(convertToXmlNode));
}
