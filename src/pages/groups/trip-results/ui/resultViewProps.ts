import type { RiderResult, TripResults } from '@/shared/api';

export interface ResultViewProps {
  results: TripResults;
  viewerId: string;
  selectedRider?: RiderResult;
  onSelectRider: (userId: string) => void;
}
