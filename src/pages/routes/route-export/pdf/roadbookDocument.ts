import { buildRoadbookRows, type RoadbookRow } from '@dustbook/core/roadbook';
import escapeHtml from 'escape-html';
import type { Route } from '@/shared/api';
import type { UnitFormatter } from '@/shared/i18n';
import type { Steps } from '@/shared/lib/steps';
import type { PrintJob } from '@/shared/platform';
import { renderColumnCaptions, renderFooter, renderHeader } from './pageFrame';
import {
  computePageLayout,
  HEADER_HEIGHT,
  ROW_HEIGHT,
  SIDE_MARGIN,
  type PageLayout,
  type Paper,
} from './pageLayout';
import { renderRow } from './roadbookRow';

/** A drawing as high as its page can overflow by rounding, which adds an empty page. */
const OVERFLOW_ALLOWANCE_PT = 12;

function renderHtml(title: string, pages: string[], { widthPt, heightPt }: PageLayout): string {
  const viewBox = `0 0 ${widthPt} ${heightPt - OVERFLOW_ALLOWANCE_PT}`;
  const sections = pages.map(
    (page) =>
      `<section><svg viewBox="${viewBox}" font-family="Helvetica, Arial, Roboto, sans-serif" text-rendering="geometricPrecision">${page}</svg></section>`
  );
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${widthPt}pt ${heightPt}pt; margin: 0 }
body { margin: 0 }
section + section { break-before: page }
section > svg { display: block; width: 100% }
</style>
</head>
<body>${sections.join('')}</body>
</html>`;
}

function* renderColumn(rows: RoadbookRow[], formatter: UnitFormatter): Steps<string> {
  let column = renderColumnCaptions(formatter);
  for (const [index, row] of rows.entries()) {
    column += `<g transform="translate(0 ${index * ROW_HEIGHT})">${renderRow(row, formatter.units)}</g>`;
    yield;
  }
  return column;
}

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

/**
 * Lays out the roadbook of `route`, which has at least one note. Each page is one SVG, because
 * WebKit splits table rows across pages, omits CSS backgrounds and rescales absolute lengths.
 */
export function* buildPrintJob(
  route: Route,
  paper: Paper,
  formatter: UnitFormatter
): Steps<PrintJob> {
  const layout = computePageLayout(paper, route.notes.length);
  const header = renderHeader(route, layout, formatter);
  const columns = splitIntoChunks(buildRoadbookRows(route), layout.rowsPerColumn);
  const pages: string[] = [];
  for (const pageColumns of splitIntoChunks(columns, layout.columnCount)) {
    let page = header;
    for (const [index, rows] of pageColumns.entries()) {
      const transform = `translate(${SIDE_MARGIN + index * layout.columnPitch} ${HEADER_HEIGHT}) scale(${layout.rowScale})`;
      page += `<g transform="${transform}">${yield* renderColumn(rows, formatter)}</g>`;
    }
    pages.push(page + renderFooter(pages.length + 1, layout));
  }
  const { widthPt, heightPt } = layout;
  return { html: renderHtml(route.name, pages, layout), widthPt, heightPt };
}
