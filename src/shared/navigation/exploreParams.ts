export type ExploreParams = {
  PlaceDetail: { placeId: string };
  /** Without `placeId`, it creates a place. */
  PlaceEditor: { placeId?: string };
  /** Without a record or a share, the rider selects a record. */
  ShareSheet: {
    routeId?: string;
    trackId?: string;
    placeId?: string;
    /** Preselects this group as the audience. */
    groupId?: string;
    /** An own share to edit. */
    share?: { id: string; targetId: string };
  };
  ShareDetail: { shareId: string };
  BlockedRiders: undefined;
};
