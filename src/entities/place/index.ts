export { createPlaceCamera, createPlaceMarker } from './model/placeOverlays';
export { formatCoordinates } from './model/coordinates';
export { useCopyCoordinates } from './model/useCopyCoordinates';
export { CoordinatesRow } from './ui/CoordinatesRow';
export { PlaceMap } from './ui/PlaceMap';
