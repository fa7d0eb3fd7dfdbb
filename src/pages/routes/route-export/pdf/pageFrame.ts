import type { Route } from '@/shared/api';
import { fixedColors } from '@/shared/config';
import { i18n, type UnitFormatter } from '@/shared/i18n';
import {
  DESCRIPTION_LEFT,
  DISTANCE_WIDTH,
  ROW_WIDTH,
  SIDE_MARGIN,
  TULIP_WIDTH,
  type PageLayout,
} from './pageLayout';
import { paperColors, renderLabel, renderRectangle, renderText } from './svgElements';
import { renderParagraphs } from './textFitting';

const SMALL_FONT_SIZE = 8;
const FIGURES_WIDTH = 136;
const CAPTION_HEIGHT = 13;
const FOOTER_BASELINE_OFFSET = 19;

export function renderHeader(
  route: Route,
  { widthPt }: PageLayout,
  { formatDistance }: UnitFormatter
): string {
  const width = widthPt - 2 * SIDE_MARGIN;
  const nameBox = { x: SIDE_MARGIN, y: 15, width: width - FIGURES_WIDTH, height: 21 };
  const warningBox = { x: SIDE_MARGIN, y: 38, width, height: 13 };
  const figures = `${formatDistance(route.distanceM, 2).text} · ${i18n.t('routes.noteCount', { count: route.notes.length })}`;
  const warning = `${i18n.t('routes.warning.title')} ${i18n.t('routes.warning.message')}`;
  return [
    renderParagraphs([{ text: route.name, fontSize: 16, isBold: true }], nameBox),
    renderText(figures, widthPt - SIDE_MARGIN, 31, { fontSize: 11, isBold: true, anchor: 'end' }),
    renderRectangle(warningBox, { fill: paperColors.warningTint, stroke: 'none' }),
    renderLabel(warning, warningBox, SMALL_FONT_SIZE, paperColors.warning),
  ].join('');
}

/** Returns the black bar that ends at the top of a column's first row. */
export function renderColumnCaptions({ formatDistance }: UnitFormatter): string {
  const bar = { x: 0, y: -CAPTION_HEIGHT, width: ROW_WIDTH, height: CAPTION_HEIGHT };
  const renderCaption = (text: string, x: number, width: number): string =>
    renderLabel(text, { ...bar, x, width }, SMALL_FONT_SIZE, fixedColors.white);
  return [
    renderRectangle(bar, { fill: fixedColors.black }),
    renderCaption(
      i18n.t('files.pdf.distanceColumn', { unit: formatDistance(0).unit }),
      0,
      DISTANCE_WIDTH
    ),
    renderCaption(i18n.t('files.pdf.directionColumn'), DISTANCE_WIDTH, TULIP_WIDTH),
    renderCaption(
      i18n.t('files.pdf.informationColumn'),
      DESCRIPTION_LEFT,
      ROW_WIDTH - DESCRIPTION_LEFT
    ),
  ].join('');
}

export function renderFooter(
  pageNumber: number,
  { widthPt, heightPt, pageCount }: PageLayout
): string {
  const baselineY = heightPt - FOOTER_BASELINE_OFFSET;
  const credit = `${i18n.t('files.pdf.credit')} · ${i18n.t('common.map.attribution')}`;
  const pageLabel = i18n.t('files.pdf.pageNumber', { pageNumber, pageCount });
  return [
    renderText(credit, SIDE_MARGIN, baselineY, {
      fontSize: SMALL_FONT_SIZE,
      color: paperColors.secondary,
    }),
    renderText(pageLabel, widthPt - SIDE_MARGIN, baselineY, {
      fontSize: 10,
      isBold: true,
      anchor: 'end',
    }),
  ].join('');
}
