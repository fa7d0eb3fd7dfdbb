import type { AreaKind, LabelKind, LineKind } from '../map-data/mapKinds';

/** Part of every cache key. Increment it with each change to the look of tiles or thumbnails. */
export const STYLE_VERSION = 1;

export const BACKGROUND_COLOR = '#F2EFE6';

interface AreaStyle {
  color: string;
  outlineColor?: string;
}

/** In painting order. */
export const AREA_STYLES: Record<AreaKind, AreaStyle> = {
  sand: { color: '#F4E6C4' },
  farmland: { color: '#ECEFD8' },
  grass: { color: '#E5EED5' },
  scrub: { color: '#E2E9D1' },
  forest: { color: '#D3E5C5' },
  rock: { color: '#E7E1D5' },
  orchard: { color: '#CFE3BD' },
  glacier: { color: '#F1F7FA', outlineColor: '#CFE2EC' },
  built_up: { color: '#E9E2DA' },
  water: { color: '#B4D7EC', outlineColor: '#9FC9E3' },
  building: { color: '#D6CCC1' },
};

export interface LineStyle {
  color: string;
  /** The widths at zoom 10 and at zoom 15. Other zooms continue the same geometric series. */
  widthsPx: [number, number];
  casingColor?: string;
  /** Dash and gap lengths, as multiples of the width. */
  dashPattern?: number[];
}

/** In painting order. */
export const LINE_STYLES: Record<LineKind, LineStyle> = {
  coastline: { color: '#8DBEDD', widthsPx: [1.2, 2] },
  cliff: { color: '#D0C6B5', widthsPx: [0.6, 1.5] },
  wadi: { color: '#A5CDE6', widthsPx: [0.55, 1.5], dashPattern: [6, 2] },
  stream: { color: '#A5CDE6', widthsPx: [0.5, 1.4] },
  river: { color: '#A5CDE6', widthsPx: [1.3, 4] },
  railway: { color: '#A09C96', widthsPx: [0.8, 1.8], dashPattern: [8, 2] },
  footway: { color: '#CBC3B8', widthsPx: [0.4, 1] },
  tunnel: { color: '#C6C0B5', widthsPx: [1, 3], dashPattern: [2, 1.5] },
  trail: { color: '#A3866A', widthsPx: [0.5, 1.4], dashPattern: [3, 2] },
  track: { color: '#AE8757', widthsPx: [0.75, 2.2] },
  service_road: { color: '#FFFFFF', widthsPx: [0.3, 1.8], casingColor: '#D3CDC2' },
  street: { color: '#FFFFFF', widthsPx: [0.4, 3], casingColor: '#CFC9BE' },
  unpaved_road: { color: '#EBD5B0', widthsPx: [1, 3.5], casingColor: '#AE8757' },
  minor_road: { color: '#FFFFFF', widthsPx: [1.1, 4], casingColor: '#C2BBAE' },
  secondary_road: { color: '#FFFFFF', widthsPx: [1.5, 5], casingColor: '#B9B2A4' },
  main_road: { color: '#FFF7DE', widthsPx: [2, 6], casingColor: '#BDB092' },
};

export interface LabelStyle {
  fontFamily: 'Inter Medium' | 'Inter SemiBold' | 'Inter Italic';
  fontSizePx: number;
  color: string;
  decoration?: 'shield' | 'summit';
}

const WATER_LABEL: LabelStyle = { fontFamily: 'Inter Italic', fontSizePx: 10, color: '#39698A' };

/** In order of priority. */
export const LABEL_STYLES: Record<LabelKind, LabelStyle> = {
  city: { fontFamily: 'Inter SemiBold', fontSizePx: 14, color: '#33312E' },
  town: { fontFamily: 'Inter SemiBold', fontSizePx: 12, color: '#3F3D39' },
  village: { fontFamily: 'Inter Medium', fontSizePx: 11, color: '#4C4944' },
  hamlet: { fontFamily: 'Inter Medium', fontSizePx: 10, color: '#5E5A54' },
  peak: { fontFamily: 'Inter Italic', fontSizePx: 10, color: '#6F5A41', decoration: 'summit' },
  road_ref: { fontFamily: 'Inter SemiBold', fontSizePx: 8, color: '#5E5A54', decoration: 'shield' },
  water: WATER_LABEL,
  locality: { fontFamily: 'Inter Italic', fontSizePx: 10, color: '#67625A' },
  river: WATER_LABEL,
  road_name: { fontFamily: 'Inter Medium', fontSizePx: 9, color: '#5E5A54' },
  wadi: WATER_LABEL,
  stream: WATER_LABEL,
};
