export type RidingParams = {
  /**
   * Navigates an own route or a trip's route. Without either id, it only records.
   * `isResuming` continues the unsaved ride instead.
   */
  Ride: { routeId?: string; tripId?: string; isResuming?: boolean };
  UnsavedRide: undefined;
  /** Always opened above `UnsavedRide`, so that going back offers to resume. */
  RideSummary: undefined;
  RideDetail: { rideId: string };
  RemoteKeys: undefined;
};
