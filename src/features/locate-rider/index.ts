export { useInitialCamera } from './model/useInitialCamera';
export { useRiderPosition, type RiderPosition } from './model/useRiderPosition';
export { LocateButton } from './ui/LocateButton';
