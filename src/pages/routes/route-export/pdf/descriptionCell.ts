import type { RoadbookNote } from '@dustbook/core/roadbook';
import { drawSymbol } from '@dustbook/core/symbols';
import { formatCap, insertNoBreakSpaces, type Units } from '@dustbook/core/wording';
import { getNoteWording, type RowMark } from '@/entities/roadbook';
import { fixedColors } from '@/shared/config';
import { DESCRIPTION_LEFT, ROW_HEIGHT, ROW_WIDTH } from './pageLayout';
import {
  paperColors,
  renderDisc,
  renderDrawing,
  renderImage,
  renderLabel,
  renderRectangle,
  insetBox,
  type Box,
} from './svgElements';
import { fitFontSize, renderParagraphs } from './textFitting';

const PADDING = 5;
const CAP_BOX: Box = { x: DESCRIPTION_LEFT, y: ROW_HEIGHT - 24, width: 48, height: 24 };
const CONTENT_WIDTH = ROW_WIDTH - DESCRIPTION_LEFT - 2 * PADDING;
const MARK_AREA_WIDTH = CONTENT_WIDTH - CAP_BOX.width + PADDING / 2;
export const MAX_MARK_SIZE = 26;
/** This many marks fit beside the CAP at their full size. */
export const FULL_SIZE_MARK_COUNT = 3;

export function renderMark(mark: RowMark, box: Box): string {
  if (mark.kind === 'symbol') return renderDrawing(drawSymbol(mark.name), box);
  const { kind, label } = mark;
  const isSign = kind === 'speedSign';
  const disc = isSign
    ? renderDisc(insetBox(box, 2), {
        fill: fixedColors.white,
        stroke: fixedColors.signRed,
        strokeWidth: box.width / 9,
      })
    : renderDisc(insetBox(box, 1.5), { fill: paperColors[kind] });
  const labelWidth = box.width * (isSign ? 0.64 : 0.68);
  return disc + renderLabel(label, box, fitFontSize(label, labelWidth, box.height / 2));
}

/** Returns a box for each mark, in at most two lines in the bottom right corner. */
function layOutMarks(markCount: number): Box[] {
  const marksPerLine = Math.max(FULL_SIZE_MARK_COUNT, Math.ceil(markCount / 2));
  const size = Math.min(MAX_MARK_SIZE, MARK_AREA_WIDTH / marksPerLine);
  return Array.from({ length: markCount }, (_, index) => {
    const indexFromEnd = markCount - 1 - index;
    return {
      x: ROW_WIDTH - PADDING - size * (1 + (indexFromEnd % marksPerLine)),
      y: ROW_HEIGHT - PADDING - size * (1 + Math.floor(indexFromEnd / marksPerLine)),
      width: size,
      height: size,
    };
  });
}

function renderWording(note: RoadbookNote, units: Units, box: Box): string {
  const { title, detail } = getNoteWording(note, units);
  return renderParagraphs(
    [
      { text: insertNoBreakSpaces(title), fontSize: 18, isBold: true },
      { text: insertNoBreakSpaces(detail), fontSize: 14, isBold: false },
    ],
    box
  );
}

/** An imported image already shows the imported text, so only a rider's edit is added to it. */
function renderContent(note: RoadbookNote, units: Units, box: Box): string {
  const image = note.imported?.descriptionImage;
  if (!image) return renderWording(note, units, box);
  if (!note.edited || note.text === '') return renderImage(image, box);
  const height = box.height / 2;
  return (
    renderWording(note, units, { ...box, height }) +
    renderImage(image, { ...box, y: box.y + height, height })
  );
}

function renderCap(capDeg: number | null): string {
  if (capDeg === null) return '';
  return (
    renderRectangle(CAP_BOX, { fill: paperColors.capBox }) +
    renderLabel(formatCap(capDeg), CAP_BOX, 17)
  );
}

export function renderDescriptionCell(note: RoadbookNote, marks: RowMark[], units: Units): string {
  const markBoxes = layOutMarks(marks.length);
  const contentBottom = Math.min(
    note.capDeg === null ? ROW_HEIGHT : CAP_BOX.y,
    ...markBoxes.map(({ y }) => y)
  );
  const contentBox = {
    x: DESCRIPTION_LEFT + PADDING,
    y: PADDING,
    width: CONTENT_WIDTH,
    height: contentBottom - 1.5 * PADDING,
  };
  return [
    renderContent(note, units, contentBox),
    renderCap(note.capDeg),
    ...marks.map((mark, index) => renderMark(mark, markBoxes[index])),
  ].join('');
}
