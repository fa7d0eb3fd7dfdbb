import * as Linking from 'expo-linking';
import { Invite } from '@/shared/api';

export function createInviteLink(inviteCode: string): string {
  return Linking.createURL('join', { queryParams: { inviteCode } });
}

/** Returns null for a URL that is not an invite link. */
export function parseInviteLink(url: string): Invite | null {
  return Invite.safeParse(Linking.parse(url).queryParams).data ?? null;
}
