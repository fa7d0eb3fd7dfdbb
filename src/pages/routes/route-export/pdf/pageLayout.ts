/** All lengths in this segment are in points of 1/72 inch. A4 scales the row down. */
export const ROW_WIDTH = 384;
export const ROW_HEIGHT = 99;
export const DISTANCE_WIDTH = 111;
export const TULIP_WIDTH = 138;
export const DESCRIPTION_LEFT = DISTANCE_WIDTH + TULIP_WIDTH;

export const SIDE_MARGIN = 18;
/** The distance from the top of the page to its first row. */
export const HEADER_HEIGHT = 68;
const FOOTER_HEIGHT = 32;
const COLUMN_GAP = 14;
/** PDF readers limit a page to 14,400 points, so a longer roll continues on another page. */
const MAX_ROLL_ROW_COUNT = 100;

export const PAPERS = ['a5', 'a4', 'roll'] as const;
export type Paper = (typeof PAPERS)[number];

interface PageGrid {
  widthPt: number;
  heightPt: number;
  columnCount: number;
  rowsPerColumn: number;
}

export interface PageLayout extends PageGrid {
  pageCount: number;
  rowScale: number;
  /** The distance between the left edges of two columns. */
  columnPitch: number;
}

function getPageGrid(paper: Paper, rowCount: number): PageGrid {
  if (paper === 'a5') return { widthPt: 420, heightPt: 595, columnCount: 1, rowsPerColumn: 5 };
  if (paper === 'a4') return { widthPt: 595, heightPt: 842, columnCount: 2, rowsPerColumn: 10 };
  // All pages of a print job have one size, so the rows are spread evenly.
  const rowsPerColumn = Math.ceil(rowCount / Math.ceil(rowCount / MAX_ROLL_ROW_COUNT));
  const heightPt = HEADER_HEIGHT + rowsPerColumn * ROW_HEIGHT + FOOTER_HEIGHT;
  return { widthPt: 421, heightPt, columnCount: 1, rowsPerColumn };
}

/** `rowCount` is at least 1. */
export function computePageLayout(paper: Paper, rowCount: number): PageLayout {
  const grid = getPageGrid(paper, rowCount);
  const columnPitch = (grid.widthPt - 2 * SIDE_MARGIN + COLUMN_GAP) / grid.columnCount;
  return {
    ...grid,
    pageCount: Math.ceil(rowCount / (grid.columnCount * grid.rowsPerColumn)),
    rowScale: Math.min(1, (columnPitch - COLUMN_GAP) / ROW_WIDTH),
    columnPitch,
  };
}
