export type ExploreParams = {
  PlaceDetail: { placeId: string };
  /** Without `placeId`, it creates a place. */
  PlaceEditor: { placeId?: string };
  ShareSheet: { routeId?: string; trackId?: string; placeId?: string; groupId?: string };
  ShareDetail: { shareId: string };
};
