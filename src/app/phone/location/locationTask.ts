import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { recordFixes } from '@/entities/ride';
import { convertToFix } from './fixConversion';

export const LOCATION_TASK_NAME = 'ride-location';

// The system can start the process for this task alone, without mounting React. An event for a task
// that is not defined by then unregisters it, so the definition must stay at module scope.
defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
  // An error event has no fixes. The ride reports their absence as a lost signal.
  if (error) return;
  await recordFixes(data.locations.map(convertToFix));
});
