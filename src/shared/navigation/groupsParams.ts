export type GroupsParams = {
  GroupDetail: { groupId: string };
  GroupInvite: { groupId: string };
  /** `inviteCode` comes from an invite link. */
  JoinGroup: { inviteCode?: string };
  NewTrip: { groupId: string };
  EditTrip: { tripId: string };
  TripDetail: { tripId: string };
  TripResults: { tripId: string };
  TripResultMap: { tripId: string; selectedUserId: string };
};
