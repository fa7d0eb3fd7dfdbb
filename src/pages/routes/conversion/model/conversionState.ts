import type { RouteSummary } from '@/shared/api';
import type { SyncStatus } from '@/shared/sync';

export type ConversionState = 'waiting' | 'working' | 'failed' | 'ready';

export function getConversionState(
  { status, hasConversionFailed }: Pick<RouteSummary, 'status' | 'hasConversionFailed'>,
  syncStatus: SyncStatus
): ConversionState {
  if (status === 'converting') return syncStatus === 'offline' ? 'waiting' : 'working';
  // A route returns to `draft` when the server refuses the request.
  return status === 'ready' && !hasConversionFailed ? 'ready' : 'failed';
}
