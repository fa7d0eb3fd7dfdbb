import { TULIP_HEIGHT, TULIP_WIDTH } from '@dustbook/core/tulip';
import type { NoteWording } from '@dustbook/core/wording';
import { spacing, typeScale } from '@/shared/config';
import { fitWording, getFullSizeText, type TextLayout } from './textLayout';

export const RULE_WIDTH = 2;

/** The sizes in this file apply to a row of this width and height, and scale with the row. */
const REFERENCE_WIDTH = 390;
const REFERENCE_HEIGHT = 131;
const MIN_SCALE = 0.75;
const MAX_SCALE = 1.5;

const DISTANCE_COLUMN_RATIO = 0.29;
const TULIP_COLUMN_RATIO = 0.36;
const BOX_HEIGHT = 31;
const CAP_BOX_WIDTH = 59;
const MARK_SIZE = 34;
const COMPACT_MARK_SIZE = 24;
/** The advance of a tabular Inter ExtraBold digit and of its decimal point, in em. */
const DIGIT_WIDTH_EM = 0.66;
const POINT_WIDTH_EM = 0.3;

interface RowContent {
  width: number;
  /** Undefined lets the row grow with its text. */
  height: number | undefined;
  wording: NoteWording;
  /** Symbols, signs and discs. */
  markCount: number;
}

export interface RowLayout {
  scale: number;
  minHeight: number;
  distanceWidth: number;
  tulipWidth: number;
  /** The height of the partial box and the CAP box. */
  boxHeight: number;
  capBoxWidth: number;
  markSize: number;
  /** How many marks fit beside the CAP box. The others go above it. */
  footerMarkCount: number;
  text: TextLayout;
}

/** Returns the font size at which `total`, such as `9999.99`, fits the distance column. */
export function fitTotalFontSize(total: string, { distanceWidth, scale }: RowLayout): number {
  const widthEm = (total.length - 1) * DIGIT_WIDTH_EM + POINT_WIDTH_EM;
  const fullSize = typeScale.noteTotal[0] * Math.max(1, scale);
  return Math.min(fullSize, (distanceWidth - spacing.md) / widthEm);
}

function layOutColumns(content: RowContent, scale: number, isCompact: boolean): RowLayout {
  const { width, height, wording, markCount } = content;
  const minHeight = height ?? Math.round(REFERENCE_HEIGHT * scale);
  const distanceWidth = Math.round(width * DISTANCE_COLUMN_RATIO);
  const drawingWidth = isCompact ? (minHeight * TULIP_WIDTH) / TULIP_HEIGHT : Infinity;
  const tulipWidth = Math.round(Math.min(width * TULIP_COLUMN_RATIO, drawingWidth));
  const descriptionWidth = width - distanceWidth - tulipWidth;

  const boxHeight = Math.round(BOX_HEIGHT * scale);
  const capBoxWidth = Math.round(CAP_BOX_WIDTH * scale);
  const markSize = isCompact ? COMPACT_MARK_SIZE : Math.floor(MARK_SIZE * scale);
  const markPitch = markSize + spacing['2xs'];
  const countMarks = (lineWidth: number): number =>
    Math.max(1, Math.floor((lineWidth - spacing.xs) / markPitch));
  const footerMarkCount = Math.min(markCount, countMarks(descriptionWidth - capBoxWidth));
  const markLineCount = Math.ceil((markCount - footerMarkCount) / countMarks(descriptionWidth));
  const footerHeight = markCount > 0 ? Math.max(boxHeight, markSize + spacing.xs) : boxHeight;

  const text =
    height === undefined
      ? getFullSizeText(scale)
      : fitWording(wording, Math.max(1, scale), {
          width: descriptionWidth - spacing.md,
          height: height - RULE_WIDTH - spacing.xs - footerHeight - markLineCount * markPitch,
        });
  return {
    scale,
    minHeight,
    distanceWidth,
    tulipWidth,
    boxHeight,
    capBoxWidth,
    markSize,
    footerMarkCount,
    text,
  };
}

/** When the text of a row with a fixed height is small, it also gets the tulip's side margins. */
export function layOutRow(content: RowContent): RowLayout {
  const { width, height = Infinity } = content;
  const fittedScale = Math.min(width / REFERENCE_WIDTH, height / REFERENCE_HEIGHT, MAX_SCALE);
  const scale = Math.max(MIN_SCALE, fittedScale);
  const layout = layOutColumns(content, scale, false);
  return layout.text.isSmall ? layOutColumns(content, scale, true) : layout;
}
