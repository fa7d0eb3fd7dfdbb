/** Each value is the lowest zoom that shows the kind. A small area appears at a higher zoom. */
export const AREA_MIN_ZOOMS = {
  sand: 4,
  farmland: 8,
  grass: 7,
  scrub: 7,
  orchard: 8,
  forest: 5,
  rock: 7,
  glacier: 5,
  built_up: 8,
  water: 3,
  building: 14,
};
export type AreaKind = keyof typeof AREA_MIN_ZOOMS;

export const LINE_MIN_ZOOMS = {
  coastline: 4,
  cliff: 12,
  wadi: 10,
  stream: 11,
  river: 8,
  railway: 10,
  footway: 15,
  tunnel: 10,
  trail: 11,
  track: 10,
  service_road: 14,
  street: 12,
  minor_road: 10,
  secondary_road: 8,
  main_road: 5,
  unpaved_road: 8,
};
export type LineKind = keyof typeof LINE_MIN_ZOOMS;

export const LABEL_MIN_ZOOMS = {
  city: 5,
  town: 8,
  village: 10,
  hamlet: 12,
  road_ref: 12,
  peak: 12,
  water: 13,
  locality: 13,
  river: 12,
  wadi: 13,
  stream: 14,
  road_name: 14,
};
export type LabelKind = keyof typeof LABEL_MIN_ZOOMS;
