export type GroupsParams = {
  GroupDetail: { groupId: string };
};
