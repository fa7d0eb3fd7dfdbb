import type { RoadbookNote, RoadbookRow } from '@dustbook/core/roadbook';
import { drawSymbol, isSymbolName } from '@dustbook/core/symbols';
import { drawTulip } from '@dustbook/core/tulip';
import { formatRowDistance, type Units } from '@dustbook/core/wording';
import { listRowMarks, type RowMark } from '@/entities/roadbook';
import { fixedColors } from '@/shared/config';
import {
  FULL_SIZE_MARK_COUNT,
  MAX_MARK_SIZE,
  renderDescriptionCell,
  renderMark,
} from './descriptionCell';
import { DISTANCE_WIDTH, ROW_HEIGHT, ROW_WIDTH, TULIP_WIDTH } from './pageLayout';
import {
  insetBox,
  paperColors,
  renderDrawing,
  renderImage,
  renderLabel,
  renderRectangle,
  type Box,
} from './svgElements';
import { fitFontSize } from './textFitting';

const ROW_BOX: Box = { x: 0, y: 0, width: ROW_WIDTH, height: ROW_HEIGHT };
const DISTANCE_BOX: Box = { ...ROW_BOX, width: DISTANCE_WIDTH };
const TOTAL_BOX: Box = { x: 3, y: 4, width: DISTANCE_WIDTH - 6, height: 44 };
const PARTIAL_BOX: Box = { x: 0, y: ROW_HEIGHT - 24, width: 54, height: 24 };
const NUMBER_BOX: Box = { x: DISTANCE_WIDTH - 28, y: ROW_HEIGHT - 18, width: 28, height: 18 };
const TULIP_BOX: Box = { ...ROW_BOX, x: DISTANCE_WIDTH, width: TULIP_WIDTH };
const DANGER_BOX: Box = { x: DISTANCE_WIDTH + 4, y: 5, width: 24, height: 24 };
const FIGURE_PADDING = 4;
const FRAME_WIDTH = 3;
const MAX_EXCESS_SYMBOL_COUNT = 3;
const SYMBOL_GAP = 4;

function renderFigure(text: string, box: Box, maxFontSize: number, color?: string): string {
  return renderLabel(
    text,
    box,
    fitFontSize(text, box.width - 2 * FIGURE_PADDING, maxFontSize),
    color
  );
}

function renderDistanceCell(row: RoadbookRow, units: Units): string {
  return [
    renderRectangle(DISTANCE_BOX, { fill: row.isClose ? paperColors.closeNote : 'none' }),
    renderFigure(formatRowDistance(row.printedTotalM, units), TOTAL_BOX, 35),
    renderRectangle(PARTIAL_BOX, { fill: fixedColors.white }),
    renderFigure(formatRowDistance(row.note.partialDistM, units), PARTIAL_BOX, 17),
    renderRectangle(NUMBER_BOX, { fill: fixedColors.black }),
    renderFigure(String(row.noteNumber), NUMBER_BOX, 12, fixedColors.white),
  ].join('');
}

function renderTulip(note: RoadbookNote, box: Box): string {
  const image = note.imported?.tulipImage;
  if (!image) return renderDrawing(drawTulip(note), box);
  // An imported image holds its author's danger marks, but not those of an edit.
  const dangerSymbol = `danger_${note.dangerLevel}`;
  if (!note.edited || !isSymbolName(dangerSymbol)) return renderImage(image, box);
  return renderImage(image, box) + renderDrawing(drawSymbol(dangerSymbol), DANGER_BOX);
}

/** Returns the symbols that would take space from the text. */
function selectExcessSymbols(marks: RowMark[]): RowMark[] {
  const excessCount = Math.max(0, marks.length - FULL_SIZE_MARK_COUNT);
  return marks
    .filter(({ kind }) => kind === 'symbol')
    .slice(0, Math.min(MAX_EXCESS_SYMBOL_COUNT, excessCount));
}

/** The cell gives its spare width to `symbols`. Inside it they would mean "right of the route". */
function renderTulipCell(note: RoadbookNote, symbols: RowMark[]): string {
  const symbolPitch = MAX_MARK_SIZE + SYMBOL_GAP;
  const width = TULIP_WIDTH - (symbols.length > 0 ? symbolPitch : 0);
  const symbolBox = {
    x: DISTANCE_WIDTH + width + SYMBOL_GAP / 2,
    width: MAX_MARK_SIZE,
    height: MAX_MARK_SIZE,
  };
  return [
    renderTulip(note, insetBox({ ...TULIP_BOX, width }, 1)),
    ...symbols.map((symbol, index) =>
      renderMark(symbol, { ...symbolBox, y: ROW_HEIGHT - (symbols.length - index) * symbolPitch })
    ),
    renderRectangle({ ...TULIP_BOX, width }),
  ].join('');
}

/** One frame runs from the top of the DZ row to the bottom of the FZ row. */
function renderZoneFrame({ isZoneStart, isZoneEnd }: RoadbookRow): string {
  const edges = [
    { ...ROW_BOX, width: FRAME_WIDTH },
    { ...ROW_BOX, x: ROW_WIDTH - FRAME_WIDTH, width: FRAME_WIDTH },
  ];
  if (isZoneStart) edges.push({ ...ROW_BOX, height: FRAME_WIDTH });
  if (isZoneEnd) edges.push({ ...ROW_BOX, y: ROW_HEIGHT - FRAME_WIDTH, height: FRAME_WIDTH });
  return edges
    .map((edge) => renderRectangle(edge, { fill: paperColors.speedZone, stroke: 'none' }))
    .join('');
}

/** Returns the SVG elements of one FIA row, with its top left corner at the origin. */
export function renderRow(row: RoadbookRow, units: Units): string {
  const marks = listRowMarks(row, units);
  const excessSymbols = selectExcessSymbols(marks);
  const otherMarks = marks.filter((mark) => !excessSymbols.includes(mark));
  const dangerStyle = { stroke: paperColors.danger, strokeWidth: FRAME_WIDTH };
  return [
    renderDistanceCell(row, units),
    renderTulipCell(row.note, excessSymbols),
    renderDescriptionCell(row.note, otherMarks, units),
    row.isInsideZone ? renderZoneFrame(row) : '',
    row.hasDangerFrame ? renderRectangle(insetBox(ROW_BOX, FRAME_WIDTH / 2), dangerStyle) : '',
    renderRectangle(ROW_BOX),
  ].join('');
}
