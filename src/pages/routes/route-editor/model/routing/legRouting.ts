import { ApiError, routeLeg } from '@/shared/api';
import {
  getLegEnd,
  getLegStart,
  isRoadMode,
  type DraftLeg,
  type FallbackReason,
  type RoadMode,
} from '../draft/draftLeg';
import type { EditorStore } from '../editorState';
import { applyLegResult, type LegResult } from './legResults';

/** Reverse reroutes every leg on roads at once. */
const MAX_CONCURRENT_REQUEST_COUNT = 3;

type PendingLeg = DraftLeg & { mode: RoadMode };

function isPendingLeg(leg: DraftLeg): leg is PendingLeg {
  return leg.status === 'routing' && isRoadMode(leg.mode);
}

function convertToFallbackReason(error: unknown): FallbackReason {
  const code = error instanceof ApiError ? error.code : null;
  return code === 'offline' || code === 'leg_too_long' ? code : 'request_failed';
}

async function fetchLegResult(leg: PendingLeg, signal: AbortSignal): Promise<LegResult> {
  const [from, to] = [getLegStart(leg), getLegEnd(leg)].map(({ lat, lon }) => ({ lat, lon }));
  try {
    return await routeLeg({ from, to, mode: leg.mode }, { signal });
  } catch (error) {
    return { points: [from, to], fallbackReason: convertToFallbackReason(error) };
  }
}

/**
 * Requests a line for each pending leg of the current draft, and aborts the request of a leg that
 * an edit or an undo has removed. A result adds no undo step. Returns the function that stops it.
 */
export function startLegRouting(store: EditorStore): () => void {
  const requestsByLegId = new Map<string, AbortController>();

  async function sendRequest(leg: PendingLeg): Promise<void> {
    const request = new AbortController();
    requestsByLegId.set(leg.id, request);
    const result = await fetchLegResult(leg, request.signal);
    if (request.signal.aborted) return;
    requestsByLegId.delete(leg.id);
    store.setState(({ draft }) => ({ draft: applyLegResult(draft, leg.id, result) }));
  }

  function updateRequests(): void {
    const pendingLegs = store.getState().draft.legs.filter(isPendingLeg);
    for (const [legId, request] of requestsByLegId) {
      if (pendingLegs.some(({ id }) => id === legId)) continue;
      request.abort();
      requestsByLegId.delete(legId);
    }
    for (const leg of pendingLegs) {
      if (requestsByLegId.size >= MAX_CONCURRENT_REQUEST_COUNT) break;
      if (!requestsByLegId.has(leg.id)) void sendRequest(leg);
    }
  }

  const unsubscribe = store.subscribe(updateRequests);
  updateRequests();
  return () => {
    unsubscribe();
    requestsByLegId.forEach((request) => request.abort());
  };
}
