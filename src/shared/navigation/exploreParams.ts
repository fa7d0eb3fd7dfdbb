export type ExploreParams = {
  PlaceDetail: { placeId: string };
  /** Without `placeId`, it creates a place. */
  PlaceEditor: { placeId?: string };
  /** Without a record id, the rider selects one. `groupId` preselects that group as the audience. */
  ShareSheet: { routeId?: string; trackId?: string; placeId?: string; groupId?: string };
  ShareDetail: { shareId: string };
  BlockedRiders: undefined;
};
