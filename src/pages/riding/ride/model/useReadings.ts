import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ReadingsStore, RideReadings } from '@/entities/ride';

/** Renders the component again only when the selected value, or one of its fields, changes. */
export function useReadings<Selection>(
  readings: ReadingsStore,
  selectValues: (values: RideReadings) => Selection
): Selection {
  return useStore(readings, useShallow(selectValues));
}
