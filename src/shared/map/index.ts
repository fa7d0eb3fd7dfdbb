export { BlankMap } from './BlankMap';
export {
  MAX_ZOOM,
  MIN_ZOOM,
  NO_INSETS,
  computeMetersPerPixel,
  computeZoom,
  createScreenProjection,
  resolveCamera,
  type ViewSize,
} from './camera';
export { LineMap } from './LineMap';
export {
  DASH_PATTERN,
  LINE_WIDTH,
  createCasedLines,
  createCasedLinesInSteps,
  createCasingLine,
  createEndMarkers,
  getDisplayToleranceM,
} from './lineStyles';
export { MapAttribution } from './MapAttribution';
export { MapThumbnail } from './MapThumbnail';
export { MapView } from './MapView';
export type {
  MapCamera,
  MapInsets,
  MapLine,
  MapMarker,
  MapViewport,
  MapViewProps,
  TilePack,
} from './mapViewProps';
export { MarkerSymbol } from './MarkerSymbol';
export { OutlineRow } from './OutlineRow';
export { useViewSize } from './useViewSize';
