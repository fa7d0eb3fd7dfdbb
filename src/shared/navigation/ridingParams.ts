export type RidingParams = {
  /** Navigates an own route or a trip's route. Without either id, it only records. */
  Ride: { routeId?: string; tripId?: string };
  RideDetail: { rideId: string };
  RemoteKeys: undefined;
};
