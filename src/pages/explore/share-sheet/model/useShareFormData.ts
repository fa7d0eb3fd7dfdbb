import type { Position } from '@dustbook/core/geometry';
import {
  listGroupsParamsLimitMax,
  listSharesParamsLimitMax,
  useListGroups,
  useListShares,
  type GroupSummary,
  type OwnShare,
} from '@/shared/api';
import { getLoadState, type LoadState } from '@/shared/lib/load-state';
import { useRecord } from '@/shared/session';
import type { Records } from '@/shared/sync';
import { useShareTargets, type ShareTarget } from './shareTargets';

export const NEW_SHARE_ID = 'new';

export interface ShareFormData {
  /** The record that `share` was made from. It can be another route of the selected track. */
  source: ShareTarget;
  /** The line of `source`. Empty for a place and for a roadbook-only route. */
  positions: readonly Position[];
  /** The share that the form edits, or null for a new one. */
  share: OwnShare | null;
  /** All shares of the selected record: at most one per audience. */
  existingShares: OwnShare[];
  groups: Pick<GroupSummary, 'id' | 'name'>[];
}

interface ShareSelection {
  /** The id of a share, or `NEW_SHARE_ID`. */
  shareId?: string;
  groupId?: string;
}

function findSelectedShare(
  shares: OwnShare[],
  { shareId, groupId }: ShareSelection
): OwnShare | undefined {
  if (shareId) return shares.find((share) => share.id === shareId);
  if (groupId) return shares.find((share) => share.groupId === groupId);
  return shares.at(0);
}

function getPositions(record: Records[ShareTarget['recordType']] | null): readonly Position[] {
  if (record && 'geometry' in record) return record.geometry;
  return record && 'points' in record ? record.points : [];
}

export function useShareFormData(
  target: ShareTarget,
  selection: ShareSelection
): LoadState<ShareFormData> {
  const targets = useShareTargets();
  const groupsQuery = useListGroups({ limit: listGroupsParamsLimitMax });
  const groupsState = getLoadState(groupsQuery);
  // A stale cache entry would reset the form, with the rider's edits, when its refetch arrives.
  const sharesQuery = useListShares(
    { targetId: target.id, limit: listSharesParamsLimitMax },
    { query: { gcTime: 0 } }
  );
  const sharesState = getLoadState(sharesQuery);

  const existingShares = sharesQuery.data?.items ?? [];
  const share = findSelectedShare(existingShares, selection) ?? null;
  const source = targets.find(({ id }) => id === (share?.routeId ?? share?.targetId)) ?? target;
  const recordState = getLoadState(useRecord(source.recordType, source.id));

  if (sharesState.status !== 'ready') return sharesState;
  if (groupsState.status !== 'ready') return groupsState;
  if (recordState.status !== 'ready') return recordState;
  return {
    status: 'ready',
    data: {
      source,
      share,
      existingShares,
      positions: getPositions(recordState.data),
      groups: groupsState.data.items,
    },
  };
}
