import {
  deleteGroup,
  leaveGroup,
  removeGroupMember,
  renameGroup,
  transferGroup,
  type Group,
  type Rider,
} from '@/shared/api';

/** An action that a dialog confirms before it is sent. */
export type ConfirmedAction =
  { type: 'delete' | 'leave' } | { type: 'transfer' | 'removeMember'; member: Rider };

export type GroupAction = ConfirmedAction | { type: 'rename'; name: string };

/** Resolves to the changed group, or to null when the user is no longer a member. */
export async function sendGroupAction(groupId: string, action: GroupAction): Promise<Group | null> {
  switch (action.type) {
    case 'rename':
      return renameGroup(groupId, { name: action.name });
    case 'transfer':
      return transferGroup(groupId, { userId: action.member.userId });
    case 'removeMember':
      return removeGroupMember(groupId, action.member.userId);
    case 'delete':
      await deleteGroup(groupId);
      return null;
    case 'leave':
      await leaveGroup(groupId);
      return null;
  }
}
