export { useRideRecovery } from './model/useRideRecovery';
export { UnsavedRidePage } from './ui/UnsavedRidePage';
